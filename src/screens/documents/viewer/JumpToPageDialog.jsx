import { useState } from 'react';

import { Button, Dialog, Field } from '../../../components/common';

export function JumpToPageDialog({ pageCount, onJump, onClose }) {
  const [text, setText] = useState('');
  const [error, setError] = useState(null);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  function submitPageNumber() {
    const pageNumber = Number(text);
    if (
      Number.isInteger(pageNumber) &&
      pageNumber >= 1 &&
      pageNumber <= pageCount
    ) {
      onJump(pageNumber);
      onClose();
    } else {
      setError(`Enter a number from 1 to ${pageCount}.`);
    }
  }

  return (
    <Dialog visible title="Go to page" onClose={onClose}>
      <Field
        label="Page number"
        placeholder={`1 to ${pageCount}`}
        value={text}
        error={error}
        onChangeText={changeText}
        onSubmitEditing={submitPageNumber}
        inputMode="numeric"
        autoFocus
      />
      <Button label="Go" onPress={submitPageNumber} />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </Dialog>
  );
}
