import { useState } from 'react';
import { useDispatch } from 'react-redux';

import {
  AuthLayout,
  Button,
  CODE_LENGTH,
  CodeField,
  Text,
  useToast,
} from '../../components/common';
import { getErrorMessage } from '../../constants/errorMessages';
import { requestCode, verifyCode } from '../../store/session/signInThunks';
import { colors } from '../../theme';
import { formatCountdown } from '../../utils/formatDuration';
import { formatCount } from '../../utils/formatNumber';
import { useCountdown } from './useCountdown';

/** Whether no code can succeed until a new one is sent. */
function isNewCodeRequired(error) {
  return (
    ['attempts_exhausted', 'code_expired'].includes(error.code) ||
    error.details?.attemptsRemaining === 0
  );
}

function getVerifyErrorMessage(error) {
  if (error.code !== 'invalid_code') {
    return getErrorMessage(error);
  }
  const { attemptsRemaining } = error.details;
  return attemptsRemaining === 0
    ? getErrorMessage({ code: 'attempts_exhausted' })
    : `${getErrorMessage(error)} ${formatCount(attemptsRemaining, 'attempt')} left.`;
}

export function CodeEntryScreen({ navigation, route }) {
  const { email, resendAfterSeconds } = route.params;
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const { remainingSeconds, restartCountdown } =
    useCountdown(resendAfterSeconds);
  const [code, setCode] = useState('');
  const [verifyError, setVerifyError] = useState(null);
  const [isVerifying, setIsVerifying] = useState(false);
  const [isResending, setIsResending] = useState(false);
  const isRefused = verifyError !== null && isNewCodeRequired(verifyError);

  async function submitCode(completeCode) {
    if (isVerifying) {
      return;
    }
    setIsVerifying(true);
    try {
      await dispatch(verifyCode({ email, code: completeCode }));
    } catch (error) {
      setVerifyError(error);
      // After a connection failure the code may be right, so it stays for another try.
      if (error.code === 'invalid_code' || isNewCodeRequired(error)) {
        setCode('');
      }
      setIsVerifying(false);
    }
  }

  async function resendCode() {
    setIsResending(true);
    try {
      restartCountdown(await dispatch(requestCode(email)));
      setCode('');
      setVerifyError(null);
      showToast({ severity: 'success', message: 'We sent a new code.' });
    } catch (error) {
      restartCountdown(error.details?.retryAfterSeconds ?? 0);
      showToast({ severity: 'error', message: getErrorMessage(error) });
    } finally {
      setIsResending(false);
    }
  }

  return (
    <AuthLayout
      title="Check your email"
      message={`Enter the code sent to ${email}. It works for 10 minutes.`}
    >
      <CodeField
        autoFocus
        label="Verification code"
        value={code}
        onChangeText={setCode}
        onComplete={submitCode}
        error={verifyError && getVerifyErrorMessage(verifyError)}
        disabled={isRefused}
      />
      <Button
        label="Verify"
        isPending={isVerifying}
        disabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      {remainingSeconds > 0 ? (
        <Text color={colors.textSecondary} align="center">
          Resend code in {formatCountdown(remainingSeconds)}
        </Text>
      ) : (
        <Button
          label="Resend code"
          variant="tinted"
          isPending={isResending}
          onPress={resendCode}
        />
      )}
      <Button
        isCompact
        label="Change email"
        variant="text"
        onPress={navigation.goBack}
      />
    </AuthLayout>
  );
}
