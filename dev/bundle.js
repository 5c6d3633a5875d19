// Builds the release bundles as Gradle and Xcode would, and checks that they hold no stand-in.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const OUTPUT_DIRECTORY = "build/bundles";
const FORBIDDEN_DIRECTORIES = ["bench", "dev", "e2e", "test"];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;

function runCommand(command) {
    const [program, ...commandArguments] = command.split(/\s+/);
    execFileSync(program, commandArguments, { stdio: "inherit" });
}

function checkSources(sourceMapPath) {
    const forbiddenSources = JSON.parse(fs.readFileSync(sourceMapPath, "utf8"))
        .sources.map(source => path.relative(".", source))
        .filter(source =>
            FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
        );
    if (forbiddenSources.length > 0) {
        throw new Error(
            `${sourceMapPath} lists development modules: ${forbiddenSources}`,
        );
    }
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ["android", "ios"]) {
    const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
    runCommand(`react-native bundle --platform ${platform} --entry-file index.js
        --dev false --minify false --bundle-output ${outputPath}.js
        --sourcemap-output ${outputPath}.map --assets-dest ${outputPath}-assets`);
    checkSources(`${outputPath}.map`);
    runCommand(
        `${HERMESC_PATH} -O -w -emit-binary -out ${outputPath}.hbc ${outputPath}.js`,
    );
}
