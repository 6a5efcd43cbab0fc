import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import {
  AuthBackground,
  Button,
  RingedIconLayout,
} from '../../components/common';
import { useDevice } from '../../contexts/RuntimeContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useBiometricMethod } from '../../hooks/useBiometricMethod';
import { useSignOut } from '../../hooks/useSignOut';
import { selectIsBiometricSetupComplete } from '../../store/session/sessionSlice';
import { UnlockCard } from './UnlockCard';

/** Biometric Setup after the first sign-in, and Lock afterward. */
export function LockScreen() {
  const { openSettings } = useDevice();
  const method = useBiometricMethod();
  const isSetup = !useSelector(selectIsBiometricSetupComplete);
  const confirmSignOut = useSignOut();

  // Neither the keyboard nor the back button may act on the covered screen.
  useEffect(() => Keyboard.dismiss(), []);
  useBackHandler(BackHandler.exitApp);

  if (method === null) {
    return <AuthBackground />;
  }
  const signOutButton = (
    <Button
      isCompact
      label="Sign out"
      variant="text"
      onPress={confirmSignOut}
    />
  );
  if (method === 'none') {
    return (
      <RingedIconLayout
        icon="shield-alert-outline"
        tone="warning"
        title="Set a passcode first"
        message="Porchlight protects patient information with your phone's screen lock. Set a passcode in Settings, then come back."
      >
        <Button label="Open Settings" onPress={() => openSettings()} />
        {signOutButton}
      </RingedIconLayout>
    );
  }
  return (
    <UnlockCard method={method} isSetup={isSetup}>
      {signOutButton}
    </UnlockCard>
  );
}
