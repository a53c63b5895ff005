import { useColorScheme } from 'react-native';
import PropTypes from 'prop-types';

/** Uncontrolled, as a half-typed day is out of range and must not be reset under the typist. */
export default function DayField({ label, day, min, max, onChange }) {
  const handleChange = ({ target }) =>
    target.value && target.validity.valid && onChange(target.value);
  return (
    <input
      key={min}
      type="date"
      aria-label={label}
      defaultValue={day}
      min={min}
      max={max}
      onChange={handleChange}
      onBlur={({ target }) => (target.value = day)}
      style={{ colorScheme: useColorScheme() }}
      className="h-11 rounded-[10px] border border-muted bg-card px-2 font-regular text-sm text-ink"
    />
  );
}

DayField.propTypes = {
  label: PropTypes.string.isRequired,
  day: PropTypes.string.isRequired,
  min: PropTypes.string.isRequired,
  max: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
