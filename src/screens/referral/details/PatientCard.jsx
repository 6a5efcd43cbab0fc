import { StyleSheet, View } from 'react-native';

import { DetailRow, Pill, SectionCard, Text } from '../../../components/common';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/formatDate';
import { PhoneRow } from './PhoneRow';

export function PatientCard({ referral }) {
  const { diagnoses } = referral;
  return (
    <SectionCard title="Patient" icon="account-outline" isDivided>
      <DetailRow label={diagnoses.length === 1 ? 'Diagnosis' : 'Diagnoses'}>
        {diagnoses.length === 0
          ? null
          : diagnoses.map(({ code, text }, index) => (
              <View key={index} style={styles.diagnosis}>
                <Text variant="bodyStrong" style={styles.diagnosisText}>
                  {text}
                </Text>
                {code ? <Pill label={code} /> : null}
              </View>
            ))}
      </DetailRow>
      <PhoneRow label="Patient phone" phone={referral.patientPhone} />
      <DetailRow label="Address" value={referral.patientAddress} />
      <DetailRow label="Date of birth" value={formatDate(referral.dob)} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  diagnosis: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginTop: 2,
  },
  diagnosisText: { flex: 1 },
});
