import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { OverlayProvider } from '../../components/common';
import { useDevice, useTouchReporter } from '../../contexts/RuntimeContext';
import { selectAppState } from '../../store/appStatusSlice';
import { selectIsLocked, selectWasEverUnlocked } from '../../store/lockSlice';
import { LockScreen } from './LockScreen';

/**
 * Covers `children` with the lock, or with a blur while the app is not in front. They first mount
 * after the first unlock, and stay mounted under later locks so that work in progress survives.
 */
export function LockGate({ children }) {
  const { BlurView } = useDevice();
  const reportTouch = useTouchReporter();
  const isLocked = useSelector(selectIsLocked);
  const wasEverUnlocked = useSelector(selectWasEverUnlocked);
  const isInFront = useSelector(selectAppState) === 'active';

  function observeTouch() {
    reportTouch();
    return false;
  }

  return (
    <View style={styles.container}>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={observeTouch}
        style={[styles.container, isLocked && styles.hidden]}
      >
        {wasEverUnlocked && children}
      </View>
      {!isLocked && !isInFront && <BlurView style={StyleSheet.absoluteFill} />}
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <OverlayProvider>
            <LockScreen />
          </OverlayProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
