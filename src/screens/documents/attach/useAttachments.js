import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAction } from '../../../hooks/useAction';
import { pickAttachments } from '../../../store/uploads/pickThunks';
import { discardFiles } from '../../../store/uploads/uploadThunks';

const discardSelection = ({ accepted }) =>
  discardFiles(accepted.map(({ file }) => file.fileName));

/** Holds picked files until they are queued. Those that are not queued are deleted with the selection. */
export function useAttachments() {
  const dispatch = useDispatch();
  const { runAction } = useAction();
  const [selection, setSelection] = useState(null);
  const [pendingPickerName, setPendingPickerName] = useState(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useEffect(
    () => () => {
      if (selection) {
        dispatch(discardSelection(selection));
      }
    },
    [selection, dispatch],
  );

  async function openPicker(pickerName) {
    if (pendingPickerName) {
      return;
    }
    setPendingPickerName(pickerName);
    const { data: picked } = await runAction(pickAttachments(pickerName));
    setPendingPickerName(null);
    if (!picked) {
      return;
    }
    // The session can end while the picker is open.
    if (!isMountedRef.current) {
      dispatch(discardSelection(picked));
    } else if (picked.accepted.length + picked.refused.length > 0) {
      setSelection(picked);
    }
  }

  return {
    selection,
    pendingPickerName,
    openPicker,
    clearSelection: () => setSelection(null),
  };
}
