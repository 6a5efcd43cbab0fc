import { useState } from 'react';
import { useSelector } from 'react-redux';

import { Button, Dialog } from '../../components/common';
import { useTouchReporter } from '../../contexts/RuntimeContext';
import { selectExpiryWarning } from '../../store/session/sessionSlice';

export function ExpiryWarningDialog() {
  const warning = useSelector(selectExpiryWarning);
  const reportTouch = useTouchReporter();
  const [isAbsoluteDismissed, setIsAbsoluteDismissed] = useState(false);
  const dismissAbsolute = () => setIsAbsoluteDismissed(true);

  return (
    <>
      <Dialog
        visible={warning === 'idle'}
        onClose={reportTouch}
        icon="timer-sand"
        tone="warning"
        title="Still there?"
        message="To protect patients, you'll be signed out in under 2 minutes."
      >
        <Button label="Stay signed in" onPress={reportTouch} />
      </Dialog>
      <Dialog
        visible={warning === 'absolute' && !isAbsoluteDismissed}
        onClose={dismissAbsolute}
        icon="timer-lock-outline"
        tone="warning"
        title="Your session is ending"
        message="Sessions last 12 hours, and this one ends in under 2 minutes. Your drafts and waiting files are kept for when you sign in again."
      >
        <Button label="OK" onPress={dismissAbsolute} />
      </Dialog>
    </>
  );
}
