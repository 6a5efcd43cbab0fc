import { useCallback, useMemo, useRef, useState } from 'react';
import { ConfirmContext } from '../../contexts/ConfirmContext';
import { ConfirmDialog } from './ConfirmDialog';

/** Provides `useConfirm`. A new request resolves an unanswered one to false. */
export function ConfirmProvider({ children }) {
  const [options, setOptions] = useState(null);
  const resolveRef = useRef(null);

  const confirm = useCallback(nextOptions => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  // OverlayProvider re-renders this component whenever a Portal updates. An
  // unmemoized dialog would update its own Portal again, without end.
  const dialog = useMemo(() => {
    function handleAnswer(isConfirmed) {
      setOptions(null);
      resolveRef.current(isConfirmed);
    }
    return options && <ConfirmDialog {...options} onAnswer={handleAnswer} />;
  }, [options]);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {dialog}
    </ConfirmContext>
  );
}
