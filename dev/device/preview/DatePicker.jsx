/** @param {import('../../../src/device/types').DatePickerProps} props */
export function DatePicker({
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}) {
  function handleChange({ target }) {
    // A partly typed year, such as 0002, is below `min` and therefore invalid.
    if (target.validity.valid) {
      onChange(target.value);
    }
  }

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      defaultValue={value ?? ''}
      min={minimumDate ?? '1900-01-01'}
      max={maximumDate ?? '9999-12-31'}
      onChange={handleChange}
      style={inputStyle}
    />
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  minHeight: 48,
  padding: '0 14px',
  border: '1px solid #7C8AA0',
  borderRadius: 12,
  background: '#F8FAFC',
  font: '15px Manrope-Medium, sans-serif',
};
