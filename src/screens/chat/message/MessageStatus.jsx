import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components/common';
import { getSendErrorMessage } from '../../../constants/errorMessages';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { colors, spacing } from '../../../theme';
import { formatTime } from '../../../utils/formatDate';

function SendFailure({ errorCode, onRetry }) {
  const { disabled: isOffline } = useOfflineProps();
  return (
    <View style={styles.failure}>
      <Text
        role="alert"
        variant="caption"
        color={colors.error}
        align="right"
        style={styles.reason}
      >
        {`Not sent. ${isOffline ? "You're offline." : getSendErrorMessage(errorCode)}`}
      </Text>
      <Button
        isCompact
        variant="text"
        icon="refresh"
        label="Retry"
        disabled={isOffline}
        onPress={onRetry}
      />
    </View>
  );
}

/** The line under a bubble: its failure, that it is being sent, or the time of its group. */
export function MessageStatus({ message, isLastOfGroup, onRetry }) {
  if (message.errorCode) {
    return (
      <SendFailure
        errorCode={message.errorCode}
        onRetry={() => onRetry(message)}
      />
    );
  }
  if (message.id && !isLastOfGroup) {
    return null;
  }
  return (
    <Text variant="badge" color={colors.textSecondary} style={styles.time}>
      {message.id ? formatTime(message.createdAt) : 'Sending…'}
    </Text>
  );
}

const styles = StyleSheet.create({
  failure: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  reason: { flexShrink: 1 },
  time: { paddingHorizontal: 6, paddingTop: 3 },
});
