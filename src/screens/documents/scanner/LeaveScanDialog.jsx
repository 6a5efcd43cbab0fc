import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button, Dialog } from '../../../components/common';
import { useAction } from '../../../hooks/useAction';
import { discardScan } from '../../../store/scans/pageThunks';
import { formatCount } from '../../../utils/formatNumber';

/** Intercepts every way of leaving the screen while there are unsaved pages. */
export function LeaveScanDialog({ referralId, pageCount }) {
  const navigation = useNavigation();
  const { runAction } = useAction();
  const [blockedAction, setBlockedAction] = useState(null);
  const closeDialog = () => setBlockedAction(null);
  const hasPages = pageCount > 0;

  usePreventRemove(hasPages, ({ data }) => setBlockedAction(data.action));

  // Leaves after a discard, and after a Save that navigated before this component saw its result.
  useEffect(() => {
    if (blockedAction && !hasPages) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, hasPages, navigation]);

  function leaveScreen() {
    closeDialog();
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      visible={hasPages && blockedAction !== null}
      icon="file-alert-outline"
      tone="warning"
      title="Leave without saving?"
      message={`Your team won't get this scan until you save it. You can keep its ${formatCount(pageCount, 'page')} on this phone and finish later.`}
      onClose={closeDialog}
    >
      <Button label="Keep scanning" onPress={closeDialog} />
      <Button label="Finish later" variant="tinted" onPress={leaveScreen} />
      <Button
        label="Discard scan"
        variant="destructiveTinted"
        onPress={() => runAction(discardScan(referralId))}
      />
    </Dialog>
  );
}
