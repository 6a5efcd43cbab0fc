import { StyleSheet, View } from 'react-native';

import { Button, Text } from '../../../components/common';
import { colors, spacing } from '../../../theme';

/** The top of the list. Its states share one height, so that paging does not shift the messages. */
export function ThreadHeader({ olderLoad }) {
  const { hasOlder, isOnline, status, fetchOlder } = olderLoad;
  return (
    <View style={styles.header}>
      {hasOlder && isOnline ? (
        <Button
          isCompact
          variant="text"
          label={
            status === 'failed'
              ? "Couldn't load earlier messages. Retry"
              : 'Load earlier messages'
          }
          isPending={status === 'pending'}
          onPress={fetchOlder}
        />
      ) : (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {hasOlder
            ? 'Reconnect to see earlier messages.'
            : "Everyone at this referral's branch can read this chat."}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.gutter,
  },
});
