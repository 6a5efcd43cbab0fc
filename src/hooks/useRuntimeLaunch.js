import { useEffect, useState } from 'react';

import { createRuntime } from '../createRuntime';
import { startServices } from '../services/startServices';

/** Restores the stored state, then runs the services for as long as the caller is mounted. */
export function useRuntimeLaunch(config, device) {
  const [runtime, setRuntime] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      createRuntime({ config, device }).then(setRuntime, () =>
        setHasFailed(true),
      );
    }
  }, [config, device, hasFailed]);

  useEffect(() => (runtime ? startServices(runtime) : undefined), [runtime]);

  return { runtime, hasFailed, retryLaunch: () => setHasFailed(false) };
}
