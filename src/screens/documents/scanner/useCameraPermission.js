import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDevice } from '../../../contexts/RuntimeContext';
import { selectAppState } from '../../../store/appStatusSlice';

/**
 * Prompts once if the system allows it, and reads the permission again whenever the user returns
 * to the app, as they do from Settings. Returns null until the answer is known.
 *
 * @returns {'granted' | 'denied' | null}
 */
export function useCameraPermission() {
  const { camera } = useDevice();
  const isInFront = useSelector(selectAppState) === 'active';
  const [isGranted, setIsGranted] = useState(null);
  const isKnown = isGranted !== null;

  useEffect(() => {
    async function resolvePermission() {
      const status = await camera.getPermission();
      return status === 'undetermined' ? camera.requestPermission() : status;
    }
    resolvePermission().then(
      status => setIsGranted(status === 'granted'),
      () => setIsGranted(false),
    );
  }, [camera]);

  // Android reports 'undetermined' after one refusal, so prompting here would repeat without end.
  useEffect(() => {
    if (isKnown && isInFront) {
      camera.getPermission().then(status => setIsGranted(status === 'granted'));
    }
  }, [camera, isKnown, isInFront]);

  if (!isKnown) {
    return null;
  }
  return isGranted ? 'granted' : 'denied';
}
