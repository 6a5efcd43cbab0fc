import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/common';
import { getErrorMessage } from '../../constants/errorMessages';
import { useLoad } from '../../hooks/useLoad';
import { selectIsOnline } from '../../store/appStatusSlice';
import { selectThread } from '../../store/chat/threadsSlice';
import { catchUpThread } from '../../store/chat/threadThunks';
import { selectOutbox } from '../../store/chat/unsentSlice';
import { AboveKeyboard } from './AboveKeyboard';
import { Composer } from './composer/Composer';
import { MessageList } from './thread/MessageList';
import { ThreadPlaceholder } from './thread/ThreadPlaceholder';
import { useMessageJump } from './thread/useMessageJump';

/** `targetMessage` is scrolled to and highlighted. The parent pads the bottom inset. */
export function ChatTab({ referralId, targetMessage }) {
  const isOnline = useSelector(selectIsOnline);
  const thread = useSelector(state => selectThread(state, referralId));
  const outbox = useSelector(state => selectOutbox(state, referralId));
  const threadLoad = useLoad(
    useCallback(options => catchUpThread(referralId, options), [referralId]),
  );
  const jump = useMessageJump(referralId, targetMessage?.id);
  const listRef = useRef(null);
  const hasMessages = thread.messages.length + outbox.length > 0;

  return (
    <View style={styles.tab}>
      {isOnline && threadLoad.error && hasMessages && (
        <Banner
          severity="error"
          title="Some messages may be missing"
          message={getErrorMessage(threadLoad.error)}
          action={{ label: 'Retry', onPress: threadLoad.reload }}
        />
      )}
      {hasMessages ? (
        <MessageList
          // A list that just mounted is still scrolling to its end, so a link mounts one at its message.
          key={jump.linkedMessageId}
          listRef={listRef}
          referralId={referralId}
          thread={thread}
          outbox={outbox}
          jump={jump}
        />
      ) : (
        <ThreadPlaceholder thread={thread} threadLoad={threadLoad} />
      )}
      <AboveKeyboard>
        <Composer
          referralId={referralId}
          onSend={() => listRef.current?.scrollToEnd({ animated: true })}
        />
      </AboveKeyboard>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
});
