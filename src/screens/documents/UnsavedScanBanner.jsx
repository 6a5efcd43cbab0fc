import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Banner } from '../../components/common';
import { selectScanPageCount } from '../../store/scans/scansSlice';
import { formatCount } from '../../utils/formatNumber';

/** Offers to resume an interrupted scan. Renders nothing when the referral has none. */
export function UnsavedScanBanner({ referralId }) {
  const navigation = useNavigation();
  const pageCount = useSelector(state =>
    selectScanPageCount(state, referralId),
  );
  if (pageCount === 0) {
    return null;
  }
  return (
    <Banner
      severity="warning"
      icon="line-scan"
      isInset
      title="Unsaved scan"
      message={`${formatCount(pageCount, 'page')} on this phone`}
      action={{
        label: 'Resume',
        onPress: () => navigation.navigate('Scanner', { referralId }),
      }}
    />
  );
}
