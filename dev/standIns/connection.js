import { useControls } from "../controls";

const worker = new Worker("/dev/standIns/sqliteWorker.mjs", { type: "module" });

function callWorker(message) {
    return new Promise((resolve, reject) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }) =>
            data.error ? reject(new Error(data.error)) : resolve(data.rows);
        worker.postMessage(message, [port2]);
    });
}

async function simulateReadFaults() {
    while (useControls.getState().isDatabaseStalled) {
        await new Promise(resolve => setTimeout(resolve, 50));
    }
    if (useControls.getState().isDatabaseFailing) {
        throw new Error("isDatabaseFailing=true");
    }
}

export function listDatabaseFiles() {
    return callWorker({ method: "listFiles" });
}

export function openConnection(name) {
    return {
        async execute(sql, parameters) {
            if (/^\s*(SELECT|WITH)\b/.test(sql)) {
                await simulateReadFaults();
            }
            return callWorker({ method: "execute", name, sql, parameters });
        },
        deleteFile: () => callWorker({ method: "deleteFile", name }),
    };
}
