import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../../contexts/RuntimeContext';
import { useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { ViewerMessage } from '../viewer/ViewerMessage';
import { PageGuide } from './PageGuide';
import { useCameraPermission } from './useCameraPermission';

/**
 * The camera with its page guide, or the reason why it is unavailable.
 * `onCapabilitiesChange` receives `{hasTorch}` when the camera starts, and null when it fails.
 */
export function Viewfinder({ cameraRef, isTorchOn, onCapabilitiesChange }) {
  const { CameraView, openSettings } = useDevice();
  const permission = useCameraPermission();
  const isOnScreen = useIsOnScreen();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError() {
    setHasFailed(true);
    onCapabilitiesChange(null);
  }

  if (permission === 'denied') {
    return (
      <ViewerMessage
        icon="camera-off-outline"
        title="Camera access is off"
        message="Porchlight uses the camera only to scan paperwork. Allow camera access in Settings, then come back."
        action={{
          label: 'Open Settings',
          icon: 'cog-outline',
          onPress: () => openSettings(),
        }}
      />
    );
  }
  if (hasFailed) {
    return (
      <ViewerMessage
        icon="camera-off-outline"
        title="The camera isn't available"
        message="Another app may be using it. Any pages you've scanned are still here."
        action={{
          label: 'Try again',
          icon: 'refresh',
          onPress: () => setHasFailed(false),
        }}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {permission === 'granted' && (
        <CameraView
          ref={cameraRef}
          isActive={isOnScreen}
          isTorchOn={isTorchOn}
          onReady={onCapabilitiesChange}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PageGuide />
    </View>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1 } });
