import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { OverlayContext } from '../../contexts/OverlayContext';
import { useBackHandler } from '../../hooks/useBackHandler';

/**
 * Renders `children` in OverlayProvider's full-window layer, with the navigation
 * contexts of the calling screen. While `isOpen`, the Android back button and
 * leaving that screen call `onClose`.
 */
export function Portal({ isOpen = true, onClose, children }) {
  const id = useId();
  const { setOverlay, removeOverlay } = useContext(OverlayContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    // A keyboard that belongs to the covered screen would hide the overlay.
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, removeOverlay]);

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    setOverlay(id, { element, isOpen });
  }, [id, setOverlay, navigation, route, children, isOpen]);

  useEffect(
    () =>
      isOpen ? navigation?.addListener('blur', () => onClose()) : undefined,
    [isOpen, navigation, onClose],
  );

  useBackHandler(onClose, isOpen);

  return null;
}
