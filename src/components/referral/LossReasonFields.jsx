import { StyleSheet, View } from 'react-native';

import { REASON_CODES } from '../../constants/labels';
import { spacing } from '../../theme';
import { ChipRow, Divider, Field, FilterChip } from '../common';
import {
  MAX_REASON_LENGTH,
  MIN_REASON_LENGTH,
  toggleReasonCode,
} from './lossReason';

/** @param {{value: import('./lossReason').LossReason, onChange: Function}} props */
export function LossReasonFields({ value, onChange }) {
  return (
    <View style={styles.fields}>
      <Divider />
      <ChipRow label="Common reasons" isWrapping>
        {Object.entries(REASON_CODES).map(([code, { label }]) => (
          <FilterChip
            key={code}
            label={label}
            isSelected={code === value.reasonCode}
            onPress={() => onChange(toggleReasonCode(value, code))}
          />
        ))}
      </ChipRow>
      <Field
        label="Reason"
        placeholder="Pick a reason above, or write your own"
        hint={`Required, at least ${MIN_REASON_LENGTH} characters.`}
        value={value.reason}
        onChangeText={reason => onChange({ ...value, reason })}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, marginTop: spacing.xs },
});
