import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { useToast } from '../../../components/common';
import { useDevice } from '../../../contexts/RuntimeContext';
import { retryMessage } from '../../../store/chat/sendThunks';
import {
  draftChanged,
  messageDiscarded,
} from '../../../store/chat/unsentSlice';

/** What the user can do with a message. Each function takes the message. */
export function useMessageActions() {
  const dispatch = useDispatch();
  const device = useDevice();
  const { showToast } = useToast();

  return useMemo(
    () => ({
      reply({ referralId, id, sequence, authorId, text }) {
        const replyTo = { id, sequence, authorId, text };
        dispatch(draftChanged({ referralId, replyTo }));
      },
      copy({ text }) {
        device.clipboard.setText(text);
        showToast({ severity: 'success', message: 'Message copied' });
      },
      retry: message => dispatch(retryMessage(message)),
      discard: message => dispatch(messageDiscarded(message)),
    }),
    [device, dispatch, showToast],
  );
}
