import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { CANCELED } from '../api/ApiError';
import { selectIsOnline, selectSyncCount } from '../store/appStatusSlice';

/**
 * Dispatches `createThunk({signal, isBackground})` on mount and when `createThunk` changes, so memoize
 * it. Repeats it as a background request after a reconnect, a sync or a change of `refreshKey`.
 * Sends nothing while offline. A new request aborts the previous one, so a slow response never wins.
 *
 * @returns {{data: any, error: Error | null, isLoading: boolean, reload: () => Promise<void>}}
 */
export function useLoad(createThunk, refreshKey) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const syncCount = useSelector(selectSyncCount);
  const controllerRef = useRef(null);
  const requestedThunkRef = useRef(null);
  const [result, setResult] = useState(null);

  const sendRequest = useCallback(
    async ({ isBackground }) => {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      try {
        const { signal } = controller;
        const data = await dispatch(createThunk({ signal, isBackground }));
        setResult({ createThunk, data });
      } catch (error) {
        if (error.code !== CANCELED) {
          setResult(previous => ({
            ...(previous?.createThunk === createThunk && previous),
            createThunk,
            error,
          }));
        }
      }
    },
    [createThunk, dispatch],
  );

  useEffect(() => {
    if (isOnline) {
      sendRequest({ isBackground: requestedThunkRef.current === createThunk });
    }
    requestedThunkRef.current = createThunk;
    return () => controllerRef.current?.abort();
  }, [createThunk, sendRequest, isOnline, syncCount, refreshKey]);

  const reload = useCallback(() => {
    setResult(previous => (previous?.error ? null : previous));
    return sendRequest({ isBackground: false });
  }, [sendRequest]);

  const current = result?.createThunk === createThunk ? result : null;
  return {
    data: current?.data,
    error: current?.error ?? null,
    isLoading: isOnline && !current,
    reload,
  };
}
