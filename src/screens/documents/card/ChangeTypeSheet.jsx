import { useState } from 'react';

import { Button, OptionRow, Sheet } from '../../../components/common';
import { DOCUMENT_TYPES } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { changeDocumentType } from '../../../store/documents/documentThunks';

/** Corrects the type of an uploaded document. It is open while `item` is not null. */
export function ChangeTypeSheet({ item, onClose }) {
  const [chosenType, setChosenType] = useState(null);
  const { runAction, isPending } = useAction();
  const offlineProps = useOfflineProps("The type can't be changed offline");
  const selectedType = chosenType ?? item?.type;

  function closeSheet() {
    setChosenType(null);
    onClose();
  }

  async function saveType() {
    const { error } = await runAction(
      changeDocumentType(item.id, selectedType),
      { successMessage: `Filed as ${DOCUMENT_TYPES[selectedType].label}` },
    );
    if (!error) {
      closeSheet();
    }
  }

  return (
    <Sheet
      visible={item !== null}
      onClose={closeSheet}
      title="Change type"
      subtitle={item?.name}
      footer={
        <Button
          label="Save"
          onPress={saveType}
          isPending={isPending}
          disabled={selectedType === item?.type}
          disabledReason="Choose a different type"
          {...offlineProps}
        />
      }
    >
      {Object.entries(DOCUMENT_TYPES).map(([type, option]) => (
        <OptionRow
          key={type}
          {...option}
          isSelected={type === selectedType}
          onPress={() => setChosenType(type)}
        />
      ))}
    </Sheet>
  );
}
