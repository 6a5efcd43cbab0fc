import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { AuthLayout, Banner, Button, Field } from '../../components/common';
import { getErrorMessage } from '../../constants/errorMessages';
import { selectIsOnline } from '../../store/appStatusSlice';
import {
  selectSessionStatus,
  selectUser,
} from '../../store/session/sessionSlice';
import { requestCode } from '../../store/session/signInThunks';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an email like name@youragency.com.';

export function EmailEntryScreen({ navigation }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const hasExpired = useSelector(selectSessionStatus) === 'expired';
  const previousEmail = useSelector(selectUser)?.email;
  const [text, setText] = useState(previousEmail ?? '');
  const [errorMessage, setErrorMessage] = useState(null);
  const [isPending, setIsPending] = useState(false);

  async function sendCode() {
    const email = text.trim();
    if (!EMAIL_PATTERN.test(email)) {
      setErrorMessage(INVALID_EMAIL_MESSAGE);
      return;
    }
    setErrorMessage(null);
    setIsPending(true);
    try {
      const resendAfterSeconds = await dispatch(requestCode(email));
      navigation.navigate('CodeEntry', { email, resendAfterSeconds });
    } catch (error) {
      if (error.code === 'resend_too_soon') {
        // The code that was just sent still works.
        const resendAfterSeconds = error.details.retryAfterSeconds;
        navigation.navigate('CodeEntry', { email, resendAfterSeconds });
      } else if (error.code === 'validation_error') {
        setErrorMessage(INVALID_EMAIL_MESSAGE);
      } else {
        setErrorMessage(getErrorMessage(error));
      }
    } finally {
      setIsPending(false);
    }
  }

  function changeText(nextText) {
    setText(nextText);
    setErrorMessage(null);
  }

  return (
    <AuthLayout
      title="Sign in"
      message="We'll email you a 6-digit code."
      footer="For staff of agencies that use Porchlight. Your administrator can add you."
    >
      {hasExpired && (
        <Banner
          isInset
          icon="timer-lock-outline"
          message="Your session ended. Sign in again to send any waiting files and finish your drafts."
        />
      )}
      {!isOnline && (
        <Banner
          isInset
          severity="offline"
          message="You're offline. Signing in needs a connection."
        />
      )}
      <Field
        label="Work email"
        icon="email-outline"
        placeholder="name@youragency.com"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={sendCode}
        error={errorMessage}
        maxLength={MAX_EMAIL_LENGTH}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Send code" isPending={isPending} onPress={sendCode} />
    </AuthLayout>
  );
}
