import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/common';
import { selectReferralDocuments } from '../../store/documents/documentSelectors';
import {
  isRecordComplete,
  selectRecord,
} from '../../store/referrals/recordsSlice';
import { AddDocumentBar } from './attach/AddDocumentBar';
import { DocumentList } from './card/DocumentList';
import { UnsavedScanBanner } from './UnsavedScanBanner';

/** Content for a scroll view. While the record is loading, it lists only the queued documents. */
export function DocumentsTab({ referralId }) {
  const items = useSelector(state =>
    selectReferralDocuments(state, referralId),
  );
  const isComplete = useSelector(state =>
    isRecordComplete(selectRecord(state, referralId)),
  );

  return (
    <>
      <AddDocumentBar referralId={referralId} />
      <UnsavedScanBanner referralId={referralId} />
      {items.length > 0 && <DocumentList items={items} />}
      {items.length === 0 && isComplete && (
        <EmptyState
          icon="file-document-multiple-outline"
          title="No documents yet"
          message="Scan paperwork or attach a photo or file. Without a signal, it uploads when you reconnect."
        />
      )}
    </>
  );
}
