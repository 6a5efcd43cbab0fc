import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/common';
import { colors, spacing } from '../../../theme';
import { Quote } from '../Quote';
import { useAuthorName } from '../useAuthorName';

export function ReplyPreview({ message, onCancel }) {
  const authorName = useAuthorName(message.authorId, 'yourself');
  return (
    <View style={styles.row}>
      <Quote
        title={`Replying to ${authorName}`}
        text={message.text}
        lineCount={1}
        style={styles.quote}
      />
      <IconButton
        icon="close"
        label="Cancel reply"
        size={20}
        color={colors.textSecondary}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  quote: { flex: 1, backgroundColor: colors.surface },
});
