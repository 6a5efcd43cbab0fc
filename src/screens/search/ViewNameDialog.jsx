import { useState } from 'react';

import { Button, Dialog, Field } from '../../components/common';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { MAX_VIEW_NAME_LENGTH } from '../../store/search/savedViewsSlice';

export function ViewNameDialog({
  title,
  initialName = '',
  isPending,
  onSave,
  onClose,
}) {
  const [text, setText] = useState(initialName);
  const name = text.trim();
  const confirmClose = useConfirmDiscard({
    hasTypedText: !['', initialName].includes(name),
    title: 'Discard this name?',
    onDiscard: onClose,
  });

  function saveName() {
    if (name !== '' && !isPending) {
      onSave(name);
    }
  }

  return (
    <Dialog
      visible
      title={title}
      icon="bookmark-outline"
      onClose={confirmClose}
    >
      <Field
        autoFocus
        label="View name"
        placeholder="For example, Hospice flags"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveName}
        maxLength={MAX_VIEW_NAME_LENGTH}
        enterKeyHint="done"
      />
      <Button
        label="Save"
        isPending={isPending}
        disabled={name === ''}
        disabledReason="Enter a name to save"
        onPress={saveName}
      />
      <Button isCompact label="Cancel" variant="text" onPress={onClose} />
    </Dialog>
  );
}
