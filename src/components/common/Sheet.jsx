import { useRef, useState } from 'react';
import { Portal } from './Portal';
import { SheetPanel } from './SheetPanel';

/**
 * A bottom sheet. A swipe, the backdrop, the close button and the Android back
 * button call `onClose`; the sheet stays until `visible` is false.
 */
export function Sheet({ visible, ...panelProps }) {
  const [wasVisible, setWasVisible] = useState(visible);
  const [isClosing, setIsClosing] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    setIsClosing(!visible);
    setOpenCount(visible ? openCount + 1 : openCount);
  }

  // Callers usually clear the sheet's data as they close it, so the closing
  // animation renders the last visible props.
  const visiblePropsRef = useRef(panelProps);
  if (visible) {
    visiblePropsRef.current = panelProps;
  }

  if (!visible && !isClosing) {
    return null;
  }
  return (
    <Portal key={openCount} isOpen={visible} onClose={panelProps.onClose}>
      <SheetPanel
        {...visiblePropsRef.current}
        isOpen={visible}
        onHidden={() => setIsClosing(false)}
      />
    </Portal>
  );
}
