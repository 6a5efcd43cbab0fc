import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { OptionRow, SectionLabel } from '../../components/common';
import { selectActiveMembers } from '../../store/membersSlice';
import { selectUserId } from '../../store/session/sessionSlice';
import { colors, radii, sizes, spacing, typography } from '../../theme';
import { UNASSIGNED } from '../../utils/search/filters';
import { FilterSheet } from './FilterSheet';

const NO_TEAMMATE = '';

export function AssigneeFilterSheet({ assigneeId, onChange, ...sheetProps }) {
  const userId = useSelector(selectUserId);
  const teammates = useSelector(selectActiveMembers).filter(
    member => member.id !== userId,
  );
  const isTeammateChosen = teammates.some(({ id }) => id === assigneeId);

  return (
    <FilterSheet
      title="Assignee"
      onReset={() => onChange(null)}
      {...sheetProps}
    >
      <OptionRow
        icon="account-check-outline"
        label="Assigned to me"
        isSelected={assigneeId === userId}
        onPress={() => onChange(userId)}
      />
      <OptionRow
        icon="account-question-outline"
        tone="warning"
        label="Unassigned"
        isSelected={assigneeId === UNASSIGNED}
        onPress={() => onChange(UNASSIGNED)}
      />
      <SectionLabel style={styles.label}>Or a teammate</SectionLabel>
      <View style={styles.field}>
        <Picker
          accessibilityLabel="Teammate"
          mode="dropdown"
          selectedValue={isTeammateChosen ? assigneeId : NO_TEAMMATE}
          onValueChange={value => onChange(value || null)}
          style={styles.picker}
          itemStyle={styles.item}
        >
          <Picker.Item label="Choose a teammate" value={NO_TEAMMATE} />
          {teammates.map(({ id, displayName }) => (
            <Picker.Item key={id} label={displayName} value={id} />
          ))}
        </Picker>
      </View>
    </FilterSheet>
  );
}

const styles = StyleSheet.create({
  label: { marginVertical: spacing.sm },
  field: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.control,
    backgroundColor: colors.field,
  },
  picker: {
    ...typography.body,
    minHeight: sizes.field,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.transparent,
  },
  item: { ...typography.header, color: colors.text },
});
