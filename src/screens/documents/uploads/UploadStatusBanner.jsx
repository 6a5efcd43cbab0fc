import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Banner } from '../../../components/common';
import {
  selectFailedUploadCount,
  selectWaitingUploadCount,
} from '../../../store/uploads/uploadSelectors';
import { formatCount } from '../../../utils/formatNumber';

function formatCounts(waitingCount, failedCount) {
  if (failedCount === 0) {
    return `${formatCount(waitingCount, 'file')} waiting to upload`;
  }
  const failedText = `${formatCount(failedCount, 'file')} failed to upload`;
  return waitingCount === 0
    ? failedText
    : `${failedText}, ${waitingCount} waiting`;
}

/** Counts the unsent files of every referral. Renders nothing when there are none. */
export function UploadStatusBanner() {
  const navigation = useNavigation();
  const waitingCount = useSelector(selectWaitingUploadCount);
  const failedCount = useSelector(selectFailedUploadCount);
  if (waitingCount + failedCount === 0) {
    return null;
  }
  return (
    <Banner
      severity={failedCount > 0 ? 'error' : 'info'}
      icon={failedCount > 0 ? 'cloud-alert-outline' : 'cloud-upload-outline'}
      message={formatCounts(waitingCount, failedCount)}
      action={{
        label: 'View files',
        onPress: () => navigation.navigate('Uploads'),
      }}
    />
  );
}
