import { RADIUS_STEPS_KM } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import Pill from './Pill';

export default function RadiusPills({ steps = RADIUS_STEPS_KM, radiusKm, onChoose }) {
  return [...steps, null].map((step) => (
    <Pill
      key={step}
      label={step ? `${step} km` : 'Anywhere'}
      isChosen={step === (radiusKm ?? null)}
      onPress={() => onChoose(step)}
    />
  ));
}

RadiusPills.propTypes = {
  steps: PropTypes.arrayOf(PropTypes.number),
  radiusKm: PropTypes.number,
  onChoose: PropTypes.func.isRequired,
};
