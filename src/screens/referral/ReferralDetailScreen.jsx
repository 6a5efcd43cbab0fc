import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../components/app/OfflineBanner';
import {
  EmptyState,
  Screen,
  ScrollContent,
  StackHeader,
} from '../../components/common';
import { selectRecord } from '../../store/referrals/recordsSlice';
import { RecordPlaceholder } from './RecordPlaceholder';
import { ReferralView } from './ReferralView';
import { useRecordLoad } from './useRecordLoad';

export function ReferralDetailScreen({ navigation, route }) {
  const { referralId } = route.params;
  const record = useSelector(state => selectRecord(state, referralId));
  const { recordLoad, isUnavailable } = useRecordLoad(referralId);

  if (record) {
    return (
      <ReferralView key={referralId} record={record} recordLoad={recordLoad} />
    );
  }
  return (
    <Screen edges={['bottom']}>
      <StackHeader title="Referral" onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollContent>
        {isUnavailable ? (
          <EmptyState
            icon="eye-off-outline"
            tone="neutral"
            title="This referral is no longer available"
            message="It may have moved to another branch."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        ) : (
          <RecordPlaceholder recordLoad={recordLoad} />
        )}
      </ScrollContent>
    </Screen>
  );
}
