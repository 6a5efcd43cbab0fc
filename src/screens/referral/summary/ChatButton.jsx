import { StyleSheet, View } from 'react-native';

import { CountBadge, IconButton } from '../../../components/common';

/** The Chat tab is last and starts off the screen on a phone, so the header also opens it. */
export function ChatButton({ unreadCount, onPress }) {
  const label =
    unreadCount > 0 ? `Open chat, ${unreadCount} unread` : 'Open chat';
  return (
    <View>
      <IconButton icon="message-text-outline" label={label} onPress={onPress} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} variant="alert" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 2, right: 2, pointerEvents: 'none' },
});
