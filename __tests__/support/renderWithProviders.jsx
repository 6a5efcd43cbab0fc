import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { OverlayProvider, ToastProvider } from '../../src/components/common';
import { RuntimeContext } from '../../src/contexts/RuntimeContext';
import { RootNavigator } from '../../src/navigation/RootNavigator';

const Stack = createNativeStackNavigator();

/** Resolves after the effects of the first render have settled. */
async function renderInRuntime(element, runtime) {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <StoreProvider store={runtime.store}>{element}</StoreProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await act(async () => {});
}

/** Renders the whole app as `runtime`'s session state decides. */
export const renderApp = runtime => renderInRuntime(<RootNavigator />, runtime);

/**
 * Renders `Screen` as the only route, with `params`. Returns `onNavigate`, a mock that receives
 * `{name, params}` when the screen navigates elsewhere.
 */
export async function renderScreen(Screen, runtime, params) {
  const onNavigate = jest.fn();
  await renderInRuntime(
    <ToastProvider>
      <OverlayProvider>
        <NavigationContainer
          onUnhandledAction={action => onNavigate(action.payload)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen
              name="ScreenUnderTest"
              component={Screen}
              initialParams={params}
            />
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayProvider>
    </ToastProvider>,
    runtime,
  );
  return { onNavigate };
}

/** Renders `element` inside a screen. */
export const renderWithProviders = (element, runtime) =>
  renderScreen(() => element, runtime);
