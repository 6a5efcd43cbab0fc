import { useDispatch, useSelector } from 'react-redux';

import {
  discardedWorkAcknowledged,
  selectDiscardedCounts,
} from '../../store/unsentWork/discardedWorkSlice';
import { formatUnsentWork } from '../../utils/formatUnsentWork';
import { Button, Dialog } from '../common';

/** Tells the user which unsent work was deleted because they lost access to its referral. */
export function DiscardedWorkDialog() {
  const dispatch = useDispatch();
  const discardedWork = formatUnsentWork(useSelector(selectDiscardedCounts));
  const closeDialog = () => dispatch(discardedWorkAcknowledged());

  return (
    <Dialog
      visible={discardedWork !== ''}
      onClose={closeDialog}
      icon="file-alert-outline"
      tone="warning"
      title="Some of your work wasn't sent"
      message={`You no longer have access to a referral you were working on. It may have moved to another branch. Porchlight deleted ${discardedWork} from this phone.`}
    >
      <Button label="OK" onPress={closeDialog} />
    </Dialog>
  );
}
