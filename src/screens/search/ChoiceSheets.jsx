import { OptionRow, Sheet } from '../../components/common';
import { FilterSheet } from './FilterSheet';

// An option is `{value, label, icon?, tone?}`.

/** Closes once an option is chosen. */
export function SingleChoiceSheet({ options, value, onChange, ...sheetProps }) {
  function chooseValue(nextValue) {
    onChange(nextValue);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {options.map(({ value: optionValue, ...rowProps }) => (
        <OptionRow
          key={optionValue}
          isSelected={optionValue === value}
          onPress={() => chooseValue(optionValue)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}

export function MultipleChoiceSheet({
  options,
  values = [],
  onChange,
  ...sheetProps
}) {
  function toggleValue(value) {
    onChange(
      values.includes(value)
        ? values.filter(otherValue => otherValue !== value)
        : [...values, value],
    );
  }

  return (
    <FilterSheet onReset={() => onChange([])} {...sheetProps}>
      {options.map(({ value, ...rowProps }) => (
        <OptionRow
          key={value}
          role="checkbox"
          isSelected={values.includes(value)}
          onPress={() => toggleValue(value)}
          {...rowProps}
        />
      ))}
    </FilterSheet>
  );
}
