import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { CANCELED } from '../api/ApiError';
import { useToast } from '../components/common';
import { getErrorMessage } from '../constants/errorMessages';

function buildErrorToast(error) {
  if (error.code === 'version_conflict') {
    return {
      severity: 'warning',
      title: getErrorMessage(error),
      message: "Your change wasn't applied. This is the latest.",
    };
  }
  return { severity: 'error', message: getErrorMessage(error) };
}

/**
 * Runs a change that the user asked for. `runAction(thunk, {successMessage})` never rejects: it shows
 * the outcome in a toast and resolves to `{data}` or `{error}`.
 */
export function useAction() {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const [pendingCount, setPendingCount] = useState(0);

  const runAction = useCallback(
    async (thunk, { successMessage } = {}) => {
      setPendingCount(count => count + 1);
      try {
        const data = await dispatch(thunk);
        if (successMessage) {
          showToast({ severity: 'success', message: successMessage });
        }
        return { data };
      } catch (error) {
        if (error.code !== CANCELED) {
          showToast(buildErrorToast(error));
        }
        return { error };
      } finally {
        setPendingCount(count => count - 1);
      }
    },
    [dispatch, showToast],
  );

  return { runAction, isPending: pendingCount > 0 };
}
