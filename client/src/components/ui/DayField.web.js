import PropTypes from 'prop-types';
import { useState } from 'react';

/** What is being typed is held apart, as a half-typed day is out of range and must not be reset under the typist. */
export default function DayField({ label, day, min = '2000-01-01', max = '2099-12-31', onChange }) {
  const [typed, setTyped] = useState(null);
  function handleChange({ target }) {
    const isWhole = target.value && target.validity.valid;
    setTyped(isWhole ? null : target.value);
    if (isWhole) onChange(target.value);
  }
  return (
    <input
      type="date"
      aria-label={label}
      value={typed ?? day}
      min={min}
      max={max}
      onChange={handleChange}
      onBlur={() => setTyped(null)}
      className="h-11 rounded-[10px] border border-muted bg-card px-2 font-regular text-sm text-ink"
    />
  );
}

DayField.propTypes = {
  label: PropTypes.string.isRequired,
  day: PropTypes.string.isRequired,
  min: PropTypes.string,
  max: PropTypes.string,
  onChange: PropTypes.func.isRequired,
};
