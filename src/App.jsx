import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";
import { StatusBar } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ToastHost from "./Components/ToastHost";
import { ServicesContext } from "./Config/services";
import { ThemeContext, usePreferredTheme } from "./Config/theme";
import RootNavigator from "./Routes/RootNavigator";
import { startRuntime } from "./runtime";
import CrashScreen from "./Screens/system/CrashScreen";
import LaunchScreen from "./Screens/system/LaunchScreen";

const RuntimeProvider = ({ adapters, children }) => {
    const { showBoundary } = useErrorBoundary();
    const [runtime, setRuntime] = useState(null);

    useEffect(() => {
        startRuntime(adapters).then(setRuntime, showBoundary);
    }, [adapters, showBoundary]);

    if (!runtime) {
        return <LaunchScreen />;
    }
    return (
        <ServicesContext value={runtime.services}>
            <QueryClientProvider client={runtime.services.queryClient}>
                {children}
            </QueryClientProvider>
        </ServicesContext>
    );
};

const App = ({ services }) => (
    <GestureHandlerRootView>
        <SafeAreaProvider>
            <ThemeContext value={usePreferredTheme()}>
                <StatusBar barStyle="light-content" />
                <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RuntimeProvider adapters={services}>
                        <RootNavigator />
                    </RuntimeProvider>
                </ErrorBoundary>
                <ToastHost />
            </ThemeContext>
        </SafeAreaProvider>
    </GestureHandlerRootView>
);

export default App;
