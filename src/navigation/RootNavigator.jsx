import { NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { DiscardedWorkDialog } from '../components/app/DiscardedWorkDialog';
import { OverlayProvider, ToastProvider } from '../components/common';
import { AccessEndedScreen } from '../screens/auth/AccessEndedScreen';
import { ExpiryWarningDialog } from '../screens/lock/ExpiryWarningDialog';
import { LockGate } from '../screens/lock/LockGate';
import { selectSessionStatus } from '../store/session/sessionSlice';
import { navigationTheme } from '../theme';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

/** Toasts, sheets and navigation state belong to one session, and unmount when it ends. */
function NavigationHost({ children }) {
  return (
    <ToastProvider>
      <OverlayProvider>
        <NavigationContainer
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
        >
          {children}
        </NavigationContainer>
      </OverlayProvider>
    </ToastProvider>
  );
}

export function RootNavigator() {
  const status = useSelector(selectSessionStatus);

  if (status === 'accessEnded') {
    return <AccessEndedScreen />;
  }
  if (status !== 'active') {
    return (
      <NavigationHost>
        <AuthNavigator />
      </NavigationHost>
    );
  }
  return (
    <LockGate>
      <NavigationHost>
        <MainNavigator />
        <DiscardedWorkDialog />
        <ExpiryWarningDialog />
      </NavigationHost>
    </LockGate>
  );
}
