import { StyleSheet, View } from 'react-native';

import { Gradient, Pressable } from '../../../components/common';
import { colors, radii, shadows, spacing } from '../../../theme';
import { formatTime } from '../../../utils/formatDate';
import { Quote } from '../Quote';
import { useAuthorName } from '../useAuthorName';
import { MessageText } from './MessageText';

const LONG_PRESS_DELAY_MS = 350;
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'longpress', label: 'Message options' },
];

export function Bubble({
  message,
  authorName,
  isOwn,
  hasTail,
  onOpenMenu,
  onOpenQuote,
}) {
  const { replyTo } = message;
  const quotedName = useAuthorName(replyTo?.authorId);
  const Surface = isOwn ? Gradient : View;
  const openMenu = () => onOpenMenu(message);

  return (
    <Surface
      style={[
        styles.bubble,
        !isOwn && styles.received,
        hasTail && (isOwn ? styles.ownTail : styles.receivedTail),
      ]}
    >
      {replyTo && (
        <Pressable
          aria-label={`In reply to ${quotedName}: ${replyTo.text}`}
          accessibilityHint="Goes to the original message"
          onPress={() => onOpenQuote(replyTo.id)}
          onLongPress={openMenu}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={styles.quote}
        >
          <Quote title={quotedName} text={replyTo.text} />
        </Pressable>
      )}
      <Pressable
        testID="message"
        aria-label={`${authorName}, ${formatTime(message.createdAt)}: ${message.text}`}
        accessibilityHint="Opens message options"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={styles.text}
      >
        <MessageText message={message} isOwn={isOwn} />
      </Pressable>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radii.bubble },
  received: { ...shadows.card, backgroundColor: colors.surface },
  ownTail: { borderBottomRightRadius: radii.small },
  receivedTail: { borderBottomLeftRadius: radii.small },
  quote: { paddingHorizontal: 6, paddingTop: 6 },
  text: {
    justifyContent: 'center',
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
});
