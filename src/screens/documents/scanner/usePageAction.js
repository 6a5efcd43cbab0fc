import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../../../components/common';

/**
 * Runs one thunk at a time and ignores calls meanwhile, so that a double tap acts once.
 * `runPageAction(thunk, failureMessage)` never rejects: it resolves to whether the thunk completed.
 */
export function usePageAction() {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runPageAction(thunk, failureMessage) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await dispatch(thunk);
      return true;
    } catch {
      showToast({
        severity: 'error',
        title: failureMessage,
        message:
          'Try again. If it keeps happening, free up space on your phone.',
      });
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runPageAction, isPending };
}
