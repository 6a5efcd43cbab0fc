import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider, ToastProvider } from '../../src/components/common';

function Providers({ children }) {
  return (
    <GestureHandlerRootView>
      <ToastProvider>
        <OverlayProvider>{children}</OverlayProvider>
      </ToastProvider>
    </GestureHandlerRootView>
  );
}

/** Render a component that needs toasts, sheets or dialogs but no store. */
export function renderWithOverlays(element) {
  return render(element, { wrapper: Providers });
}
