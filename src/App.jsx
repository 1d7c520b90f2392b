import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { DependenciesContext } from "@/hooks/useDependencies";
import RootNavigator from "@/navigation/RootNavigator";
import { startApp } from "@/runtime/startApp";
import CrashScreen from "@/screens/CrashScreen";

export default function App({ dependencies, navigationRef, onReady }) {
  useEffect(() => startApp(dependencies), [dependencies]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={CrashScreen} onError={onReady}>
          <DependenciesContext value={dependencies}>
            <Provider store={dependencies.store}>
              <RootNavigator navigationRef={navigationRef} onReady={onReady} />
            </Provider>
          </DependenciesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
