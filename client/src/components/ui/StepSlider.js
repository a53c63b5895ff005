import Slider from '@react-native-community/slider';
import PropTypes from 'prop-types';
import usePalette from '../../theme/usePalette';

export default function StepSlider({ testID, label, value, max, valueText, onChange }) {
  const { accent, muted } = usePalette();
  return (
    <Slider
      testID={testID}
      aria-label={label}
      aria-valuetext={valueText}
      step={1}
      maximumValue={max}
      value={value}
      onValueChange={onChange}
      minimumTrackTintColor={accent}
      maximumTrackTintColor={muted}
      thumbTintColor={accent}
      style={{ height: 44 }}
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
