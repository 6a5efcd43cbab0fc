import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FLAG_KINDS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useOfflineProps } from '../../hooks/useOfflineProps';
import { useOpenCount } from '../../hooks/useOpenCount';
import { addFlag } from '../../store/referrals/flagThunks';
import { spacing } from '../../theme';
import { formatPatientName } from '../../utils/formatName';
import { Button, Field, OptionRow, Sheet } from '../common';

const MAX_NOTE_LENGTH = 500;

/** `referral`, `initialKind` and `initialNote` are read when the sheet opens. */
export function AddFlagSheet(props) {
  const openCount = useOpenCount(props.visible);
  return openCount > 0 && <AddFlagForm key={openCount} {...props} />;
}

function AddFlagForm({
  referral: initialReferral,
  visible,
  onClose,
  initialKind = null,
  initialNote = '',
}) {
  const [referral] = useState(initialReferral);
  const [kind, setKind] = useState(initialKind);
  const [note, setNote] = useState(initialNote);
  const { runAction, isPending } = useAction();
  const offlineProps = useOfflineProps("Flags can't be added offline");
  const confirmClose = useConfirmDiscard({
    hasTypedText: !['', initialNote].includes(note.trim()),
    title: 'Discard this flag?',
    onDiscard: onClose,
  });

  async function saveFlag() {
    const { error } = await runAction(
      addFlag(referral.id, { kind, note: note.trim() }),
      { successMessage: 'Flag added' },
    );
    if (!error) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={confirmClose}
      title="Add flag"
      subtitle={formatPatientName(referral)}
      footer={
        <Button
          label="Save"
          onPress={saveFlag}
          isPending={isPending}
          disabled={!kind}
          disabledReason="Choose what the flag is about"
          {...offlineProps}
        />
      }
    >
      {Object.entries(FLAG_KINDS).map(([value, option]) => (
        <OptionRow
          key={value}
          {...option}
          isSelected={value === kind}
          onPress={() => setKind(value)}
        />
      ))}
      <Field
        label="Note"
        placeholder="What needs attention?"
        value={note}
        onChangeText={setNote}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        style={styles.note}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
});
