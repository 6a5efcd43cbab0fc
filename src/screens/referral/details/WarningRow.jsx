import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Pill } from '../../../components/common';
import { AddFlagSheet } from '../../../components/referral';
import { INTAKE_WARNING_KINDS } from '../../../constants/labels';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { CardHeading } from '../CardHeading';
import { cardStyles } from '../cardStyles';
import { describeWarning } from './describeWarning';

export function WarningRow({ warning, record: { referral, flags } }) {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offlineProps = useOfflineProps();
  const { label, icon, tone } = INTAKE_WARNING_KINDS[warning.kind];
  const { message, flagKind, flagNote } = describeWarning(warning, referral);
  const isFlagged = flags.some(
    flag => flag.open && flag.note.includes(flagNote),
  );
  const match = warning.matchedReferral;

  return (
    <View role="group" aria-label={label} style={cardStyles.stack}>
      <CardHeading
        icon={icon}
        tone={tone}
        title={label}
        captions={[message]}
        trailing={
          isFlagged && <Pill label="Flagged" icon="flag" tone="warning" />
        }
      />
      {(match || !isFlagged) && (
        <View style={cardStyles.buttonRow}>
          {match && (
            <Button
              label={`Open ${match.externalId}`}
              variant="tinted"
              isCompact
              style={cardStyles.button}
              onPress={() =>
                navigation.push('ReferralDetail', { referralId: match.id })
              }
            />
          )}
          {!isFlagged && (
            <Button
              label="Flag this"
              icon="flag-outline"
              variant="tinted"
              isCompact
              style={cardStyles.button}
              onPress={() => setIsSheetVisible(true)}
              {...offlineProps}
            />
          )}
        </View>
      )}
      <AddFlagSheet
        referral={referral}
        initialKind={flagKind}
        initialNote={flagNote}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
