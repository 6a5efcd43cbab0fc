import { StyleSheet, View } from 'react-native';

import { Button, Gradient, Text } from '../../../components/common';
import { ServiceLineChip } from '../../../components/referral';
import { useOfflineProps } from '../../../hooks/useOfflineProps';
import { colors, radii, spacing } from '../../../theme';
import { formatAge, formatDate } from '../../../utils/formatDate';
import { formatPatientName } from '../../../utils/formatName';
import { StatusStepper } from './StatusStepper';

export function SummaryCard({ referral, onChangeStatus }) {
  const offlineProps = useOfflineProps("Status can't be changed offline");
  const { dob } = referral;
  return (
    <Gradient style={styles.card}>
      <View>
        <View style={styles.identifiers}>
          <Text selectable variant="label" color={colors.textInverse}>
            {referral.externalId}
          </Text>
          <ServiceLineChip serviceLine={referral.serviceLine} />
        </View>
        <Text role="heading" variant="title" color={colors.textInverse}>
          {formatPatientName(referral)}
        </Text>
        <Text variant="caption" color={colors.textInverse}>
          {/* A search result has no birth date. */}
          {dob
            ? `${formatAge(dob)} · Born ${formatDate(dob)}`
            : referral.sourceFacility}
        </Text>
      </View>
      <StatusStepper status={referral.status} />
      {referral.allowedStatuses.length > 0 && (
        <Button
          label="Change status"
          icon="swap-horizontal"
          variant="inverse"
          isCompact
          onPress={onChangeStatus}
          {...offlineProps}
        />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.card, borderRadius: radii.card },
  identifiers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    marginBottom: 2,
  },
});
