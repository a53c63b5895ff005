import PropTypes from 'prop-types';
import usePalette from '../../theme/usePalette';

/** The community slider ignores arrow keys on the web. */
export default function StepSlider({ testID, label, value, max, valueText, onChange }) {
  return (
    <input
      type="range"
      data-testid={testID}
      aria-label={label}
      aria-valuetext={valueText}
      min={0}
      max={max}
      value={value}
      onChange={({ target }) => onChange(Number(target.value))}
      style={{ height: 44, accentColor: usePalette().accent }}
    />
  );
}

StepSlider.propTypes = {
  testID: PropTypes.string,
  label: PropTypes.string.isRequired,
  value: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
  valueText: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
