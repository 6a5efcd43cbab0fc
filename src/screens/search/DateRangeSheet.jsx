import { subDays } from 'date-fns';
import { useState } from 'react';

import { ChipRow, FilterChip, SettingsRow } from '../../components/common';
import { useDevice } from '../../contexts/RuntimeContext';
import { formatDate, formatIsoDate } from '../../utils/formatDate';
import { FilterSheet } from './FilterSheet';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
];

function DateRow({
  label,
  icon,
  value,
  isOpen,
  onToggle,
  onChange,
  ...limits
}) {
  const { DatePicker } = useDevice();

  function chooseDate(date) {
    onChange(date);
    onToggle();
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        subtitle={value ? formatDate(value) : 'Any date'}
        onPress={onToggle}
      />
      {isOpen && (
        <DatePicker
          accessibilityLabel={`${label} date`}
          value={value}
          onChange={chooseDate}
          onDismiss={onToggle}
          {...limits}
        />
      )}
    </>
  );
}

/** Both ends are inclusive dates, or null. */
export function DateRangeSheet({ from, to, onChange, ...sheetProps }) {
  const [openFieldName, setOpenFieldName] = useState(null);

  const getFieldProps = fieldName => ({
    isOpen: openFieldName === fieldName,
    onToggle: () =>
      setOpenFieldName(openFieldName === fieldName ? null : fieldName),
    onChange: date => onChange({ [fieldName]: date }),
  });

  function renderPreset({ label, dayCount }) {
    const presetFrom = formatIsoDate(subDays(new Date(), dayCount - 1));
    return (
      <FilterChip
        key={label}
        label={label}
        isSelected={from === presetFrom && to === null}
        onPress={() => onChange({ from: presetFrom, to: null })}
      />
    );
  }

  return (
    <FilterSheet
      title="Received"
      onReset={() => onChange({ from: null, to: null })}
      {...sheetProps}
    >
      <ChipRow isWrapping label="Common ranges">
        {PRESETS.map(renderPreset)}
      </ChipRow>
      <DateRow
        {...getFieldProps('from')}
        label="From"
        icon="calendar-start"
        value={from}
        maximumDate={to}
      />
      <DateRow
        {...getFieldProps('to')}
        label="To"
        icon="calendar-end"
        value={to}
        minimumDate={from}
      />
    </FilterSheet>
  );
}
