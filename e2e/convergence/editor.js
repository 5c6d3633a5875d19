import { createExpense, updateExpense } from "../../src/Database/expenses";
import { getRow } from "../../src/Database/rows";
import { expensesTable } from "../../src/Database/tables/expenses";
import { listMutations } from "../../test/database";
import { openDevice } from "../support/device";
import { checkCounter, checkMutations, compareDatabases } from "./checks";
import { ledgerEdits } from "./ledgerEdits";
import { purchaseEdits } from "./purchaseEdits";
import { DAYS } from "./values";

const EDITS = [...purchaseEdits, ...ledgerEdits];

/**
 * Returns a device that makes random edits and records their mutations. Each edit also adds a cent
 * to the device's own expense, so that a lost or reapplied mutation shows in the data too.
 */
export async function openEditor(login, { databasePath, network }) {
    const options = { databasePath, httpAdapter: network.httpAdapter };
    const mutationIds = new Set();
    let device = await openDevice(login, options);
    let expectedAmount = 1;
    const counterId = await device.runEdit(transaction =>
        createExpense(transaction, {
            category: "Counter",
            amount: expectedAmount,
            date: DAYS[0],
        }),
    );

    async function incrementCounter(transaction) {
        const { amount } = await getRow(transaction, expensesTable, counterId);
        await updateExpense(transaction, { id: counterId, amount: amount + 1 });
        expectedAmount += 1;
    }

    return {
        getDevice: () => device,

        makeRandomEdit: random =>
            device.runEdit(async transaction => {
                await random.pickItem(EDITS)(transaction, random);
                await incrementCounter(transaction);
                for (const { id } of await listMutations(transaction)) {
                    mutationIds.add(id);
                }
            }),

        async restartDevice() {
            await device.terminate();
            device = await openDevice(login, options);
            device.synchronize();
        },

        listViolations: async expectedDatabase => [
            ...(await compareDatabases(device.database, expectedDatabase)),
            ...(await checkMutations(device.database, {
                mutationIds,
                pushResults: network.pushResults,
            })),
            ...(await checkCounter(expectedDatabase, {
                counterId,
                expectedAmount,
            })),
        ],
    };
}
