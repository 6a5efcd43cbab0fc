import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayContext } from '../../contexts/OverlayContext';
import { ConfirmProvider } from './ConfirmProvider';

/**
 * Renders every Portal above `children`, in opening order. Only the top open
 * overlay is exposed to screen readers. Also provides `useConfirm`.
 */
export function OverlayProvider({ children }) {
  const [overlaysById, setOverlaysById] = useState(() => new Map());
  const registry = useMemo(
    () => ({
      setOverlay: (id, overlay) =>
        setOverlaysById(current => new Map(current).set(id, overlay)),
      removeOverlay: id =>
        setOverlaysById(
          current => new Map([...current].filter(([key]) => key !== id)),
        ),
    }),
    [],
  );
  const overlays = [...overlaysById];
  const topId = overlays.filter(([, overlay]) => overlay.isOpen).pop()?.[0];

  return (
    <OverlayContext value={registry}>
      <ConfirmProvider>
        <View style={styles.container}>
          <View
            collapsable={false}
            aria-hidden={topId !== undefined}
            style={styles.container}
          >
            {children}
          </View>
          {overlays.map(([id, { element, isOpen }]) => (
            <View
              key={id}
              testID="overlay-layer"
              collapsable={false}
              aria-hidden={id !== topId}
              style={[styles.layer, !isOpen && styles.closingLayer]}
            >
              {element}
            </View>
          ))}
        </View>
      </ConfirmProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  closingLayer: { pointerEvents: 'none' },
});
