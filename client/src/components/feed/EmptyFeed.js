import { formatDistance, widerRadiusKm } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';

export default function EmptyFeed({ nearestM, onWiden, onChooseTown }) {
  const isAnyFurther = nearestM != null;
  const radiusKm = widerRadiusKm(nearestM);
  return (
    <EmptyState
      icon="compass-outline"
      title="Nothing here yet — try a wider distance"
      hint={isAnyFurther ? `The nearest is ${formatDistance(nearestM)} away.` : undefined}
    >
      {isAnyFurther && (
        <Button
          label={radiusKm ? `Show within ${radiusKm} km` : 'Show anywhere'}
          onPress={() => onWiden(radiusKm)}
        />
      )}
      <Button variant="plain" label="Choose another town" onPress={onChooseTown} />
    </EmptyState>
  );
}

EmptyFeed.propTypes = {
  nearestM: PropTypes.number,
  onWiden: PropTypes.func.isRequired,
  onChooseTown: PropTypes.func.isRequired,
};
