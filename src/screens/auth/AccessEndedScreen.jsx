import { useDispatch } from 'react-redux';

import { Button, RingedIconLayout } from '../../components/common';
import { getErrorMessage } from '../../constants/errorMessages';
import { accountCleared } from '../../store/accountActions';

export function AccessEndedScreen() {
  const dispatch = useDispatch();
  return (
    <RingedIconLayout
      icon="account-lock-outline"
      tone="error"
      title={getErrorMessage({ code: 'access_ended' })}
      message="Patient information was removed from this phone. If this is a mistake, ask your agency's administrator."
    >
      <Button
        label="Back to sign in"
        onPress={() => dispatch(accountCleared())}
      />
    </RingedIconLayout>
  );
}
