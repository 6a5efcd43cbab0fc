import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { v4 as generateUuid } from 'uuid';

import { Button, Sheet } from '../../../components/common';
import { DOCUMENT_TYPES } from '../../../constants/labels';
import { useAction } from '../../../hooks/useAction';
import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { useOpenCount } from '../../../hooks/useOpenCount';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { enqueueUpload } from '../../../store/uploads/uploadThunks';
import { spacing } from '../../../theme';
import { DocumentTypeChips } from '../DocumentTypeChips';
import { AttachmentRow } from './AttachmentRow';
import { RefusedFiles } from './RefusedFiles';

const EXTENSION_PATTERN = /\.(pdf|jpe?g|png|hei[cf])$/i;

const buildDraft = ({ originalName, file }) => ({
  clientId: generateUuid(),
  file,
  name: originalName?.replace(EXTENSION_PATTERN, '') ?? '',
});

/** Asks for the type and names of the picked files, and says why any were refused. */
export function AttachSheet({ selection, ...props }) {
  const visible = selection !== null;
  const openCount = useOpenCount(visible);
  return (
    openCount > 0 && (
      <AttachForm
        key={openCount}
        initialSelection={selection}
        visible={visible}
        {...props}
      />
    )
  );
}

function AttachForm({ referralId, initialSelection, visible, onClose }) {
  const [{ accepted, refused }] = useState(initialSelection);
  const [drafts, setDrafts] = useState(() => accepted.map(buildDraft));
  const [type, setType] = useState(null);
  const [hasTypedText, setHasTypedText] = useState(false);
  const isOnline = useSelector(selectIsOnline);
  const { runAction, isPending } = useAction();
  const confirmClose = useConfirmDiscard({
    hasTypedText,
    title: 'Discard without saving?',
    onDiscard: onClose,
  });

  function renameDraft(renamedDraft, name) {
    setHasTypedText(true);
    setDrafts(
      drafts.map(draft =>
        draft === renamedDraft ? { ...draft, name } : draft,
      ),
    );
  }

  async function saveDrafts() {
    // A draft keeps its `clientId`, so saving again after a partial failure adds nothing twice.
    const enqueueDrafts = async dispatch => {
      for (const { clientId, file, name } of drafts) {
        await dispatch(
          enqueueUpload({ clientId, referralId, type, name, files: [file] }),
        );
      }
    };
    const { error } = await runAction(enqueueDrafts, {
      successMessage: !isOnline && 'Saved. It uploads when you reconnect.',
    });
    if (!error) {
      onClose();
    }
  }

  if (drafts.length === 0) {
    return (
      <Sheet
        visible={visible}
        onClose={onClose}
        title={`Can't add ${refused.length === 1 ? 'this file' : 'these files'}`}
        footer={<Button label="OK" variant="tinted" onPress={onClose} />}
      >
        <RefusedFiles refused={refused} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={visible}
      onClose={() => !isPending && confirmClose()}
      title={
        drafts.length === 1 ? 'Add document' : `Add ${drafts.length} documents`
      }
      footer={
        <Button
          label="Save"
          onPress={saveDrafts}
          isPending={isPending}
          disabled={!type}
          disabledReason="Choose a document type"
        />
      }
    >
      <View style={styles.form}>
        <RefusedFiles refused={refused} />
        <DocumentTypeChips value={type} onChange={setType} />
        {drafts.map((draft, index) => (
          <AttachmentRow
            key={draft.clientId}
            file={draft.file}
            label={drafts.length === 1 ? 'Name' : `Name ${index + 1}`}
            placeholder={DOCUMENT_TYPES[type]?.label ?? 'Optional'}
            value={draft.name}
            onChangeText={name => renameDraft(draft, name)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
