const sharedOptions = {
    roots: ["<rootDir>/src", "<rootDir>/test"],
    transformIgnorePatterns: [
        "node_modules/(?!(@?react-native|@react-navigation|@gorhom|@notifee|@shopify/flash-list|gifted-charts-core|lucide-react-native|standard-navigation|uuid))",
    ],
};

module.exports = {
    // The first screen test of a run may have to transform React Native.
    testTimeout: 120_000,
    // Each screen test file loads the whole app, and a worker never frees it.
    workerIdleMemoryLimit: "1GB",
    projects: [
        {
            ...sharedOptions,
            displayName: "modules",
            testMatch: ["**/*.test.js"],
        },
        {
            ...sharedOptions,
            displayName: "screens",
            testMatch: ["**/*.test.jsx"],
            preset: "@react-native/jest-preset",
            resolver: "react-native-worklets/jest/resolver",
            setupFiles: [
                "react-native-gesture-handler/jestSetup",
                "@shopify/flash-list/jestSetup",
            ],
            setupFilesAfterEnv: ["./test/setup.js"],
            transform: { "\\.(jsx|mjs)$": "babel-jest" },
        },
    ],
};
