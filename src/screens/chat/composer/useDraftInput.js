import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectReferralMembers } from '../../../store/chat/sendThunks';
import { draftChanged, selectDraft } from '../../../store/chat/unsentSlice';
import { selectUserId } from '../../../store/session/sessionSlice';
import {
  completeMention,
  startMention,
  suggestMembers,
} from '../../../utils/chat/mentions';

/** Binds a text input to a referral's draft, and completes the mention at its cursor. */
export function useDraftInput(referralId) {
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, referralId));
  const userId = useSelector(selectUserId);
  const members = useSelector(state =>
    selectReferralMembers(state, referralId),
  );
  const inputRef = useRef(null);
  const [cursorIndex, setCursorIndex] = useState(draft.text.length);
  // The selection is controlled only from an insertion until the input's next event.
  const [selection, setSelection] = useState(undefined);

  const changeDraft = changes =>
    dispatch(draftChanged({ referralId, ...changes }));

  function applyInsertion(insertion) {
    changeDraft({ text: insertion.text });
    setCursorIndex(insertion.cursorIndex);
    setSelection({ start: insertion.cursorIndex, end: insertion.cursorIndex });
    inputRef.current.focus();
  }

  return {
    draft,
    inputRef,
    inputProps: {
      value: draft.text,
      selection,
      onChangeText(text) {
        setSelection(undefined);
        changeDraft({ text });
      },
      onSelectionChange({ nativeEvent }) {
        setSelection(undefined);
        setCursorIndex(nativeEvent.selection.end);
      },
    },
    suggestions: suggestMembers(
      draft.text.slice(0, cursorIndex),
      members.filter(member => member.id !== userId),
    ),
    pickMember(member) {
      applyInsertion(completeMention(draft.text, cursorIndex, member));
      changeDraft({ pickedMemberIds: [...draft.pickedMemberIds, member.id] });
    },
    insertMentionSign: () =>
      applyInsertion(startMention(draft.text, cursorIndex)),
    cancelReply: () => changeDraft({ replyTo: null }),
  };
}
