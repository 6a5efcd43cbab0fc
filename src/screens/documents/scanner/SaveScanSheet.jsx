import { useRef } from 'react';
import { useSelector } from 'react-redux';

import { Button, Sheet } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { selectIsOnline } from '../../../store/appStatusSlice';
import { saveScan } from '../../../store/scans/saveScan';
import { selectScan } from '../../../store/scans/scansSlice';
import { getTotalSize } from '../../../store/uploads/uploadSelectors';
import { formatCount, formatFileSize } from '../../../utils/formatNumber';
import { ScanDetailsFields } from './ScanDetailsFields';

export function SaveScanSheet({
  referralId,
  pages,
  visible,
  onClose,
  onSaved,
}) {
  const type = useSelector(state => selectScan(state, referralId)?.type);
  const isOnline = useSelector(selectIsOnline);
  const { runAction, isPending } = useAction();
  const hasSubmittedRef = useRef(false);
  const sizeBytes = getTotalSize(pages.map(page => page.output));

  async function handleSave() {
    // A second tap can arrive before `isPending` disables the button.
    if (hasSubmittedRef.current) {
      return;
    }
    hasSubmittedRef.current = true;
    const { error } = await runAction(saveScan(referralId), {
      successMessage: isOnline
        ? 'Scan saved'
        : 'Scan saved. It uploads when you reconnect.',
    });
    if (error) {
      hasSubmittedRef.current = false;
    } else {
      onSaved();
    }
  }

  return (
    <Sheet
      visible={visible}
      title="Save scan"
      subtitle={`One PDF · ${formatCount(pages.length, 'page')} · ${formatFileSize(sizeBytes)}`}
      onClose={() => !isPending && onClose()}
      footer={
        <Button
          label="Save"
          isPending={isPending}
          disabled={!type}
          disabledReason="Choose a document type to save."
          onPress={handleSave}
        />
      }
    >
      <ScanDetailsFields referralId={referralId} />
    </Sheet>
  );
}
