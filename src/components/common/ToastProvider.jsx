import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { ToastContext } from '../../contexts/ToastContext';
import { Toast } from './Toast';

export const TOAST_DURATION_MS = 3200;

/** Shows one toast at a time above `children`; a new toast replaces the current one. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const controls = useMemo(
    () => ({ showToast: options => setToast({ ...options }) }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [toast.title, toast.message].filter(Boolean).join('. '),
    );
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      <View style={styles.container}>
        {children}
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
