import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import SectionTitle from '../ui/SectionTitle';
import StepSlider from '../ui/StepSlider';

/** Finer at the short end; the last stop is no limit. */
const STOPS_KM = [1, 2, 3, 5, 7, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200, null];

export default function DistanceSlider({ radiusKm, onChange }) {
  const text = radiusKm ? `${radiusKm} km` : 'Any distance';
  return (
    <View>
      <SectionTitle title="Distance">
        <Text className="font-medium text-sm text-accent">{text}</Text>
      </SectionTitle>
      <View className="px-4">
        <StepSlider
          testID="distance-slider"
          label="Distance"
          valueText={text}
          value={STOPS_KM.indexOf(radiusKm ?? null)}
          max={STOPS_KM.length - 1}
          onChange={(stop) => onChange(STOPS_KM[stop])}
        />
      </View>
    </View>
  );
}

DistanceSlider.propTypes = { radiusKm: PropTypes.number, onChange: PropTypes.func.isRequired };
