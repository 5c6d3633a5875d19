import { defineConfig } from "@playwright/test";
import { execSync } from "node:child_process";
import {
    apiPort,
    apiUrl,
    previewPort,
    serverEnvironment,
} from "./e2e/support/instance";

const STARTUP_TIMEOUT_MS = 600_000;

// Set E2E_PREVIEW_URL to use a preview that is already running.
const previewUrl =
    process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${previewPort}`;

const chromiumPath =
    process.env.CHROMIUM_PATH ??
    execSync(
        "command -v chromium-headless-shell || command -v chromium || command -v chromium-browser",
        {
            encoding: "utf8",
        },
    ).trim();

const apiServer = {
    command: `poetry -C server run sh -c '
        python manage.py prepare_database --reset --no-seed || exit 1
        celery --app config worker --queues celery,backfill --pool threads --without-mingle --without-gossip &
        exec uvicorn config.asgi:application --port ${apiPort} --log-level warning'`,
    env: serverEnvironment,
    url: `${apiUrl}/capabilities`,
    timeout: STARTUP_TIMEOUT_MS,
};

const previewServer = {
    command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${previewPort}`,
    url: `${previewUrl}/dev/preview.bundle?platform=web`,
    timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
    testDir: "e2e",
    outputDir: `build/e2e/${apiPort}`,
    reporter: "list",
    forbidOnly: Boolean(process.env.CI),
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        baseURL: previewUrl,
        actionTimeout: 30_000,
        viewport: { width: 390, height: 844 },
        timezoneId: "America/New_York",
        screenshot: "only-on-failure",
        launchOptions: {
            executablePath: chromiumPath,
            args: ["--disable-gpu"],
        },
    },
    projects: [
        { name: "flows", testMatch: "*.spec.js" },
        { name: "screenshots", testMatch: "screenshots.js" },
    ],
    webServer: process.env.E2E_PREVIEW_URL
        ? [apiServer]
        : [apiServer, previewServer],
});
