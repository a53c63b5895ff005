import { RADIUS_STEPS_KM } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import Pill from '../ui/Pill';

export default function RadiusPills({ radiusKm, onChoose }) {
  return [...RADIUS_STEPS_KM, null].map((step) => (
    <Pill
      key={step}
      label={step ? `${step} km` : 'Anywhere'}
      isChosen={step === (radiusKm ?? null)}
      onPress={() => onChoose(step)}
    />
  ));
}

RadiusPills.propTypes = {
  radiusKm: PropTypes.number,
  onChoose: PropTypes.func.isRequired,
};
