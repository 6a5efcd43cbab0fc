import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { appendOutbox } from '../../../store/chat/thread';
import { spacing } from '../../../theme';
import { MessageActionsSheet } from '../message/MessageActionsSheet';
import { MessageRow } from '../message/MessageRow';
import { useMessageActions } from '../message/useMessageActions';
import { getGrouping } from './grouping';
import { JumpProgress } from './JumpProgress';
import { LatestButton } from './LatestButton';
import { ThreadHeader } from './ThreadHeader';
import { useMarkRead } from './useMarkRead';
import { useOlderMessages } from './useOlderMessages';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.3;
/** A long jump mounts rows at several offsets, which would otherwise all stay mounted. */
const RECYCLE_POOL_SIZE = 20;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

// A message keeps its key when it moves from the outbox to the thread.
const getMessageKey = message => `${message.authorId}:${message.clientId}`;

function ChatScrollView(props) {
  const insets = useSafeAreaInsets();
  return <KeyboardChatScrollView {...props} offset={insets.bottom} />;
}

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }) {
  const { height } = layoutMeasurement;
  const distance = contentSize.height - contentOffset.y - height;
  return distance <= height * END_THRESHOLD;
}

export function MessageList({ listRef, referralId, thread, outbox, jump }) {
  const messages = useMemo(
    () => appendOutbox(thread.messages, outbox),
    [thread.messages, outbox],
  );
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [menuMessage, setMenuMessage] = useState(null);
  const actions = useMessageActions();
  const olderLoad = useOlderMessages(referralId, thread);
  const { highlight, jumpToMessage } = jump;
  const initialScrollIndex = highlight
    ? messages.findIndex(({ id }) => id === highlight.id)
    : undefined;
  useMarkRead(referralId, thread.syncedSequence, isAtEnd);

  useEffect(() => {
    if (!highlight || !isLaidOut) {
      return undefined;
    }
    // The pages that were just fetched make the list scroll to its end on the next frame.
    const frameId = requestAnimationFrame(() => {
      const list = listRef.current;
      const index = list.props.data.findIndex(({ id }) => id === highlight.id);
      list.scrollToIndex({ index, viewPosition: 0.3 });
    });
    return () => cancelAnimationFrame(frameId);
  }, [highlight, isLaidOut, listRef]);

  const renderMessage = useCallback(
    ({ item: message, index }) => (
      <MessageRow
        {...getGrouping(messages, index)}
        message={message}
        isHighlighted={highlight !== null && highlight.id === message.id}
        onRetry={actions.retry}
        onOpenMenu={setMenuMessage}
        onOpenQuote={jumpToMessage}
      />
    ),
    [actions, highlight, jumpToMessage, messages],
  );

  // A reply preview, a notice or a longer draft shortens the list, which would cover the latest message.
  function keepEndInView() {
    if (isLaidOut && isAtEnd && !highlight) {
      listRef.current.scrollToEnd({ animated: false });
    }
  }

  return (
    <View style={styles.list} onLayout={keepEndInView}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={messages}
        renderItem={renderMessage}
        keyExtractor={getMessageKey}
        initialScrollIndex={initialScrollIndex}
        maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
        renderScrollComponent={ChatScrollView}
        ListHeaderComponent={<ThreadHeader olderLoad={olderLoad} />}
        onStartReached={olderLoad.fetchOlder}
        onStartReachedThreshold={1}
        onLoad={() => setIsLaidOut(true)}
        onScroll={event => setIsAtEnd(isScrolledToEnd(event.nativeEvent))}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {jump.isPending && <JumpProgress />}
      {!isAtEnd && (
        <LatestButton
          referralId={referralId}
          onPress={() => listRef.current.scrollToEnd()}
        />
      )}
      <MessageActionsSheet
        message={menuMessage}
        actions={actions}
        onClose={() => setMenuMessage(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: spacing.sm },
});
