// The addresses of the test server. Runs with different E2E_INSTANCE values (1 to 15) share nothing.
const instanceIndex = Number(process.env.E2E_INSTANCE ?? 15);

export function replacePath(url, path) {
    return Object.assign(new URL(url), { pathname: `/${path}` }).href;
}

export const apiPort = 9000 + 100 * instanceIndex;
export const previewPort = apiPort + 1;
export const apiUrl = `http://127.0.0.1:${apiPort}`;

export const serverEnvironment = {
    DJANGO_SETTINGS_MODULE: "dev.settings",
    DATABASE_URL: replacePath(
        process.env.DATABASE_URL ?? "postgres:///",
        `flipcrate_e2e_${instanceIndex}`,
    ),
    REDIS_URL: replacePath(
        process.env.REDIS_URL ?? "redis://127.0.0.1:6379",
        instanceIndex,
    ),
};
