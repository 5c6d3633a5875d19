const reactNativeConfig = require("@react-native/eslint-config/flat");

const standInImports = {
    regex: "^[./]+(bench|dev|e2e|test)/",
    message: "Product code must not import development or test code.",
};

const deviceImports = {
    group: [
        "@dr.pogodin/react-native-fs",
        "@notifee/*",
        "@op-engineering/*",
        "@react-native-async-storage/*",
        "@react-native-clipboard/*",
        "@react-native-community/*",
        "@react-native-documents/*",
        "react-native-background-fetch",
        "react-native-config",
        "react-native-haptic-feedback",
        "react-native-keychain",
        "react-native-pdf",
        "react-native-share",
        "react-native-view-shot",
        "react-native-vision-camera",
        "**/Device/*",
    ],
    message: "Only src/Device/ imports device libraries. Call useServices().",
};

module.exports = [
    { ignores: ["android/", "build/", "ios/", "server/", "**/*.d.ts"] },
    ...reactNativeConfig,
    {
        files: ["**/*.{js,jsx,mjs}"],
        languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
        rules: { "no-undef": "error", "react/jsx-no-undef": "error" },
    },
    {
        files: ["src/**"],
        ignores: ["**/*.test.*"],
        rules: {
            "no-restricted-imports": [
                "error",
                { patterns: [standInImports, deviceImports] },
            ],
        },
    },
    {
        files: ["index.js", "src/Device/**"],
        ignores: ["**/*.test.*"],
        rules: {
            "no-restricted-imports": ["error", { patterns: [standInImports] }],
        },
    },
    {
        files: ["bench/**", "dev/**", "e2e/**"],
        languageOptions: {
            globals: {
                Buffer: false,
                MessageChannel: false,
                Worker: false,
                localStorage: false,
                performance: false,
                self: false,
            },
        },
    },
    {
        files: ["test/**", "**/*.test.*"],
        languageOptions: {
            globals: {
                afterEach: false,
                beforeEach: false,
                describe: false,
                expect: false,
                jest: false,
                test: false,
            },
        },
    },
];
