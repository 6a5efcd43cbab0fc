import { useState } from 'react';

import { Button, Dialog, Field } from '../../../components/common';
import { ViewerMessage } from './ViewerMessage';

/** Asks for a PDF's password at once, and offers to ask again after Cancel. */
export function PasswordPrompt({ wasRejected, onSubmit }) {
  const [isDialogVisible, setIsDialogVisible] = useState(true);
  const [password, setPassword] = useState('');
  const closeDialog = () => setIsDialogVisible(false);

  function submitPassword() {
    if (password) {
      onSubmit(password);
    }
  }

  return (
    <>
      <ViewerMessage
        icon="file-lock-outline"
        title="Password protected"
        message="The sender can give you the password for this PDF."
        action={{
          label: 'Enter password',
          onPress: () => setIsDialogVisible(true),
        }}
      />
      <Dialog
        visible={isDialogVisible}
        onClose={closeDialog}
        icon="lock-outline"
        title="This PDF needs a password"
      >
        <Field
          label="Password"
          value={password}
          error={wasRejected && !password ? "That password isn't right." : null}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          returnKeyType="go"
        />
        <Button label="Open" disabled={!password} onPress={submitPassword} />
        <Button label="Cancel" variant="text" onPress={closeDialog} />
      </Dialog>
    </>
  );
}
