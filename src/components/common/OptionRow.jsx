import { colors } from '../../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const INDICATOR_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
};

/** One choice in a list. `role` is "radio" or "checkbox". */
export function OptionRow({ role = 'radio', isSelected, ...props }) {
  const icons = INDICATOR_ICONS[role];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          size={24}
          color={isSelected ? colors.primary : colors.fieldBorder}
        />
      }
      {...props}
    />
  );
}
