import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar, Text } from '../../../components/common';
import { selectUserId } from '../../../store/session/sessionSlice';
import { colors, spacing } from '../../../theme';
import { useAuthorName } from '../useAuthorName';
import { Bubble } from './Bubble';
import { DaySeparator } from './DaySeparator';
import { MessageStatus } from './MessageStatus';

const AVATAR_SIZE = 30;
const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + spacing.sm;

/** `message` is from the thread, or from the outbox, where it has no `id` yet. */
export const MessageRow = memo(function MessageRowContent({
  message,
  isFirstOfDay,
  isFirstOfGroup,
  isLastOfGroup,
  isHighlighted,
  onRetry,
  onOpenMenu,
  onOpenQuote,
}) {
  const isOwn = useSelector(selectUserId) === message.authorId;
  const authorName = useAuthorName(message.authorId);

  return (
    <View style={isFirstOfGroup && styles.groupStart}>
      {isFirstOfDay && <DaySeparator date={message.createdAt} />}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        style={[
          styles.row,
          isOwn ? styles.ownRow : styles.receivedRow,
          isHighlighted && styles.highlighted,
        ]}
      >
        {!isOwn && isFirstOfGroup && (
          <Text
            variant="caption"
            color={colors.textSecondary}
            numberOfLines={1}
            style={styles.author}
          >
            {authorName}
          </Text>
        )}
        <View style={isOwn ? styles.ownBubble : styles.receivedBubble}>
          {!isOwn && isLastOfGroup && (
            <Avatar
              name={authorName}
              size={AVATAR_SIZE}
              tone="neutral"
              style={styles.avatar}
            />
          )}
          <Bubble
            message={message}
            authorName={authorName}
            isOwn={isOwn}
            hasTail={isLastOfGroup}
            onOpenMenu={onOpenMenu}
            onOpenQuote={onOpenQuote}
          />
        </View>
        <MessageStatus
          message={message}
          isLastOfGroup={isLastOfGroup}
          onRetry={onRetry}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  groupStart: { paddingTop: spacing.sm },
  row: { paddingHorizontal: spacing.md, paddingVertical: 2 },
  ownRow: { alignItems: 'flex-end' },
  receivedRow: {
    alignItems: 'flex-start',
    paddingLeft: spacing.md + AVATAR_COLUMN_WIDTH,
  },
  highlighted: { backgroundColor: colors.lanternGlow },
  author: { maxWidth: '90%', paddingHorizontal: 6, paddingBottom: 2 },
  ownBubble: { maxWidth: '82%' },
  receivedBubble: { maxWidth: '90%' },
  avatar: { position: 'absolute', left: -AVATAR_COLUMN_WIDTH, bottom: 0 },
});
