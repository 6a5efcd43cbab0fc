import DateTimePicker from '@react-native-community/datetimepicker';
import { clamp, endOfDay, formatISO, parseISO, startOfToday } from 'date-fns';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../components/common/Button';
import { colors } from '../theme';

// iOS reports a change for every turn of the month wheel, and none for a tap
// on the selected day, so the user confirms the date with a button.
function InlineCalendar({ initialDate, onSelect, ...props }) {
  const [date, setDate] = useState(initialDate);
  return (
    <View>
      <DateTimePicker
        {...props}
        display="inline"
        value={date}
        accentColor={colors.primary}
        onValueChange={(_, newDate) => setDate(newDate)}
      />
      <Button
        label="Use this date"
        variant="tinted"
        onPress={() => onSelect(date)}
      />
    </View>
  );
}

// Android resets the open dialog whenever a handler's identity changes.
function CalendarDialog({ initialDate, onSelect, onDismiss, ...props }) {
  const handlersRef = useRef(null);
  useLayoutEffect(() => {
    handlersRef.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback(
    (_, date) => handlersRef.current.onSelect(date),
    [],
  );
  const handleDismiss = useCallback(() => handlersRef.current.onDismiss(), []);

  return (
    <DateTimePicker
      {...props}
      value={initialDate}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

/** @param {import('./types').DatePickerProps} props */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...props
}) {
  const Calendar = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
  const start = parseISO(minimumDate ?? '1900-01-01');
  const end = endOfDay(parseISO(maximumDate ?? '2100-12-31'));

  return (
    <Calendar
      {...props}
      initialDate={clamp(value ? parseISO(value) : startOfToday(), {
        start,
        end,
      })}
      minimumDate={start}
      maximumDate={end}
      onSelect={date => onChange(formatISO(date, { representation: 'date' }))}
    />
  );
}
