import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { OfflineBanner } from '../../../components/app/OfflineBanner';
import {
  EmptyState,
  ListRow,
  Screen,
  ScrollContent,
  SettingsRow,
  StackHeader,
} from '../../../components/common';
import { PatientAvatar } from '../../../components/referral';
import { selectQueuedDocuments } from '../../../store/documents/documentSelectors';
import { selectReferral } from '../../../store/referrals/recordsSlice';
import { formatPatientName } from '../../../utils/formatName';
import { DocumentList } from '../card/DocumentList';

function ReferralHeading({ referralId }) {
  const navigation = useNavigation();
  const referral = useSelector(state => selectReferral(state, referralId));
  if (!referral) {
    return (
      <ListRow
        icon="account-question-outline"
        tone="neutral"
        label="Referral not available"
      />
    );
  }
  return (
    <SettingsRow
      leading={<PatientAvatar referral={referral} size={40} />}
      label={formatPatientName(referral)}
      subtitle={referral.externalId}
      onPress={() =>
        navigation.navigate('ReferralDetail', { referralId, tab: 'documents' })
      }
    />
  );
}

/** Every waiting or failed file by referral, also of a referral that the user can no longer open. */
export function UploadsScreen({ navigation }) {
  const items = useSelector(selectQueuedDocuments);
  const referralIds = [...new Set(items.map(item => item.referralId))];

  return (
    <Screen edges={['bottom']}>
      <StackHeader title="Uploads" onBack={navigation.goBack} />
      <OfflineBanner />
      <ScrollContent>
        {referralIds.map(referralId => (
          <View key={referralId}>
            <ReferralHeading referralId={referralId} />
            <DocumentList
              items={items.filter(item => item.referralId === referralId)}
            />
          </View>
        ))}
        {items.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title="Nothing left to upload"
            message="No files are waiting on this phone."
            action={{ label: 'Back to Inbox', onPress: navigation.goBack }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
