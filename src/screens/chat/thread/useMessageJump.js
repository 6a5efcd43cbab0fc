import { useCallback, useEffect, useRef, useState } from 'react';

import { useToast } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { useIsOnScreen } from '../../../hooks/useIsOnScreen';
import { fetchThroughMessage } from '../../../store/chat/threadThunks';

const HIGHLIGHT_DURATION_MS = 3_000;

/**
 * `jumpToMessage(id)` fetches as many pages as it takes, then sets `highlight` to `{id}` for a few
 * seconds. The jump to `targetId` waits until the user can see it, and then sets `linkedMessageId`.
 */
export function useMessageJump(referralId, targetId) {
  const { runAction, isPending } = useAction();
  const { showToast } = useToast();
  const isOnScreen = useIsOnScreen();
  const [highlight, setHighlight] = useState(null);
  const [linkedMessageId, setLinkedMessageId] = useState(null);
  const controllerRef = useRef(null);
  const reachedTargetIdRef = useRef(undefined);

  const jumpToMessage = useCallback(
    async id => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const { data: isFound, error } = await runAction(
        fetchThroughMessage(referralId, id, { signal }),
      );
      if (isFound) {
        setHighlight({ id });
        if (id === reachedTargetIdRef.current) {
          setLinkedMessageId(id);
        }
      } else if (!error) {
        showToast({ message: "That message isn't in this chat." });
      }
    },
    [referralId, runAction, showToast],
  );

  useEffect(() => {
    if (isOnScreen && targetId !== reachedTargetIdRef.current) {
      reachedTargetIdRef.current = targetId;
      if (targetId) {
        jumpToMessage(targetId);
      }
    }
  }, [isOnScreen, jumpToMessage, targetId]);

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    if (!highlight) {
      return undefined;
    }
    const timerId = setTimeout(() => setHighlight(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [highlight]);

  return { highlight, linkedMessageId, isPending, jumpToMessage };
}
