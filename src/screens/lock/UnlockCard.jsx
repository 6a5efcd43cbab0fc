import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { Button, FieldError, RingedIconLayout } from '../../components/common';
import { BIOMETRIC_METHODS } from '../../constants/biometricMethods';
import { selectAppState } from '../../store/appStatusSlice';
import { selectIsManualLock } from '../../store/lockSlice';
import { unlockApp } from '../../store/session/accountThunks';

export function UnlockCard({ method, isSetup, children }) {
  const dispatch = useDispatch();
  const isInFront = useSelector(selectAppState) === 'active';
  const isManualLock = useSelector(selectIsManualLock);
  const [status, setStatus] = useState('idle');
  const { name, icon } = BIOMETRIC_METHODS[method];

  const promptUnlock = useCallback(async () => {
    setStatus('prompting');
    setStatus((await dispatch(unlockApp())) ? 'idle' : 'failed');
  }, [dispatch]);

  // Once per lock: the prompt itself moves the app out of the front and back, which would loop.
  const isAutoPromptDueRef = useRef(!isSetup && !isManualLock);
  useEffect(() => {
    if (isAutoPromptDueRef.current && isInFront) {
      isAutoPromptDueRef.current = false;
      promptUnlock();
    }
  }, [isInFront, promptUnlock]);

  return (
    <RingedIconLayout
      icon={isSetup ? icon : 'lock-outline'}
      title={isSetup ? 'Protect patient information' : 'Porchlight is locked'}
      message={
        isSetup
          ? `You'll unlock Porchlight with ${name} when you open it, and after 5 minutes away.`
          : 'Unlock to get back to your referrals.'
      }
    >
      <Button
        label={isSetup ? `Use ${name}` : `Unlock with ${name}`}
        icon={icon}
        isPending={status === 'prompting'}
        onPress={promptUnlock}
      />
      {status === 'failed' && (
        <FieldError message="We couldn't confirm it's you. Try again." />
      )}
      {children}
    </RingedIconLayout>
  );
}
