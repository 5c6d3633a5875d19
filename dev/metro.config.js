// Serves the preview. Its one module mapping is the renderer: react-native to react-native-web.
const { mergeConfig } = require("@react-native/metro-config");
const serveStatic = require("serve-static");
const deviceConfig = require("../metro.config");

const serveFile = serveStatic(deviceConfig.projectRoot);

module.exports = mergeConfig(deviceConfig, {
    resolver: {
        platforms: ["web"],
        resolveRequest: (context, moduleName, platform) =>
            context.resolveRequest(
                { ...context, preferNativePlatform: false },
                moduleName === "react-native" ? "react-native-web" : moduleName,
                platform,
            ),
    },
    transformer: {
        assetRegistryPath: "react-native-web/dist/cjs/modules/AssetRegistry",
    },
    server: {
        enhanceMiddleware: metroMiddleware => (request, response, next) => {
            if (request.url === "/") {
                response.writeHead(302, { Location: "/dev/" }).end();
            } else {
                serveFile(request, response, () =>
                    metroMiddleware(request, response, next),
                );
            }
        },
    },
});
