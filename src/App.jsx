import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashScreen } from './components/app/CrashScreen';
import { ErrorBoundary } from './components/app/ErrorBoundary';
import { AuthBackground } from './components/common';
import { RuntimeContext } from './contexts/RuntimeContext';
import { useRuntimeLaunch } from './hooks/useRuntimeLaunch';
import { RootNavigator } from './navigation/RootNavigator';

/** @param {{config: {apiUrl: string, appVersion: string}, device: import('./device/types').Device}} props */
export default function App({ config, device }) {
  const { runtime, hasFailed, retryLaunch } = useRuntimeLaunch(config, device);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle="dark-content" />
          {hasFailed && <CrashScreen onRestart={retryLaunch} />}
          {!hasFailed && !runtime && <AuthBackground />}
          {runtime && (
            <RuntimeContext value={runtime}>
              <StoreProvider store={runtime.store}>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </StoreProvider>
            </RuntimeContext>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
