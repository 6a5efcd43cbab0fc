import { StyleSheet } from 'react-native';

import { ActionRow, Sheet } from '../../../components/common';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { spacing } from '../../../theme';
import { Quote } from '../Quote';
import { useAuthorName } from '../useAuthorName';

export function MessageActionsSheet({ message, actions, onClose }) {
  const offlineProps = useOfflineProps();
  const authorName = useAuthorName(message?.authorId);

  const createHandler = action => () => {
    onClose();
    action(message);
  };

  return (
    <Sheet visible={message !== null} onClose={onClose} title="Message options">
      {message && (
        <>
          <Quote title={authorName} text={message.text} style={styles.quote} />
          {message.id && (
            <ActionRow
              icon="reply"
              label="Reply"
              onPress={createHandler(actions.reply)}
              {...offlineProps}
            />
          )}
          <ActionRow
            icon="content-copy"
            label="Copy"
            onPress={createHandler(actions.copy)}
          />
          {message.errorCode && (
            <ActionRow
              isDestructive
              icon="trash-can-outline"
              label="Delete unsent message"
              onPress={createHandler(actions.discard)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quote: { marginBottom: spacing.sm },
});
