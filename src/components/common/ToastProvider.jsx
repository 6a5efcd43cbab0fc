import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ToastContext } from '../../contexts/ToastContext';
import { Toast } from './Toast';

export const TOAST_DURATION_MS = 3200;
export const ACTION_TOAST_DURATION_MS = 6000;

/** Shows one toast at a time above `children`; a new toast replaces the current one. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const controls = useMemo(
    () => ({
      showToast: options => setToast({ ...options }),
      hideToast: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timeoutId = setTimeout(
      controls.hideToast,
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast, controls]);

  return (
    <ToastContext value={controls}>
      <View style={styles.container}>
        {children}
        {toast && <Toast {...toast} onDismiss={controls.hideToast} />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
