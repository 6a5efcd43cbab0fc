import { useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton, TextInput } from '../../../components/common';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { sendDraft } from '../../../store/chat/sendThunks';
import { colors, sizes, spacing } from '../../../theme';
import { getMessageLength, isSendable } from '../../../utils/chat/messageText';
import { ComposerNotice } from './ComposerNotice';
import { MentionPicker } from './MentionPicker';
import { ReplyPreview } from './ReplyPreview';
import { useDraftInput } from './useDraftInput';

/** Leaves some of the thread visible above the keyboard on a small phone. */
const MAX_WINDOW_FRACTION = 0.2;

/** The only component that reads the draft, so that typing re-renders nothing else. */
export function Composer({ referralId, onSend }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  const input = useDraftInput(referralId);
  const { text, replyTo } = input.draft;
  const { inputRef } = input;
  const restoredReplyRef = useRef(replyTo);

  useEffect(() => {
    if (!replyTo || replyTo === restoredReplyRef.current) {
      return undefined;
    }
    // The sheet that offered Reply dismisses the keyboard in this frame, as it starts to close.
    const frameId = requestAnimationFrame(() => inputRef.current.focus());
    return () => cancelAnimationFrame(frameId);
  }, [inputRef, replyTo]);

  function sendMessage() {
    dispatch(sendDraft(referralId));
    onSend();
  }

  return (
    <View style={styles.composer}>
      {isOnline && input.suggestions.length > 0 && (
        <MentionPicker members={input.suggestions} onPick={input.pickMember} />
      )}
      {replyTo && (
        <ReplyPreview message={replyTo} onCancel={input.cancelReply} />
      )}
      <ComposerNotice isOnline={isOnline} length={getMessageLength(text)} />
      <View style={styles.row}>
        <View style={[styles.field, !isOnline && styles.disabledField]}>
          <TextInput
            {...input.inputProps}
            ref={inputRef}
            multiline
            aria-label="Message"
            aria-disabled={!isOnline}
            placeholder="Message your team"
            readOnly={!isOnline}
            style={[styles.input, { maxHeight }]}
          />
          <IconButton
            icon="at"
            label="Mention a teammate"
            size={20}
            color={colors.textSecondary}
            disabled={!isOnline}
            onPress={input.insertMentionSign}
          />
        </View>
        <IconButton
          icon="send"
          label="Send"
          variant="gradient"
          size={20}
          disabled={!isOnline || !isSendable(text)}
          onPress={sendMessage}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: sizes.field / 2,
    backgroundColor: colors.surface,
  },
  disabledField: { borderColor: colors.divider, backgroundColor: colors.field },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  send: { marginBottom: 1 },
});
