import { StyleSheet } from 'react-native';

import { FieldError, Text } from '../../../components/common';
import { colors, spacing } from '../../../theme';
import { MAX_MESSAGE_LENGTH } from '../../../utils/chat/messageText';
import { formatCount, formatNumber } from '../../../utils/formatNumber';

const COUNTER_MIN_LENGTH = 1800;

/** Says why a message cannot be sent, or counts its characters near the limit. */
export function ComposerNotice({ isOnline, length }) {
  const limitText = formatNumber(MAX_MESSAGE_LENGTH);
  if (!isOnline) {
    return (
      <Text variant="caption" color={colors.textSecondary} align="center">
        You can send messages when you're back online.
      </Text>
    );
  }
  if (length > MAX_MESSAGE_LENGTH) {
    const excessText = formatCount(length - MAX_MESSAGE_LENGTH, 'character');
    return (
      <FieldError
        message={`Remove ${excessText} to send. The limit is ${limitText}.`}
      />
    );
  }
  if (length >= COUNTER_MIN_LENGTH) {
    return (
      <Text
        variant="caption"
        color={colors.textSecondary}
        align="right"
        style={styles.counter}
      >
        {`${formatNumber(length)} / ${limitText}`}
      </Text>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: spacing.xs },
});
