import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useDevice } from '../contexts/RuntimeContext';
import { selectIsInBackground } from '../store/appStatusSlice';

/** Null until known. Read again on return to the app, since the user may have changed it in Settings. */
export function useBiometricMethod() {
  const { biometrics } = useDevice();
  const isInBackground = useSelector(selectIsInBackground);
  const [method, setMethod] = useState(null);

  useEffect(() => {
    if (!isInBackground) {
      biometrics.getMethod().then(setMethod);
    }
  }, [biometrics, isInBackground]);

  return method;
}
