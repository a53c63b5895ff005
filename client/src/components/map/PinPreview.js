import PropTypes from 'prop-types';
import { useExperience } from '../../hooks/useDiscovery';
import { measuredFrom } from '../../utils/cards';
import { clockShape } from '../../utils/shapes';
import EmptyState from '../ui/EmptyState';
import ExperienceCard from '../cards/ExperienceCard';
import Pending from '../ui/Pending';

export default function PinPreview({ id, location, clock, onOpen }) {
  const { experience, isGone, hasFailed, refresh } = useExperience(id);
  if (isGone) return <EmptyState icon="compass-outline" title="No longer available" />;
  if (!experience) return <Pending cards={1} hasFailed={hasFailed} onRetry={refresh} />;
  return <ExperienceCard card={measuredFrom(location, experience)} clock={clock} onOpen={onOpen} />;
}

PinPreview.propTypes = {
  id: PropTypes.string.isRequired,
  location: PropTypes.object.isRequired,
  clock: clockShape.isRequired,
  onOpen: PropTypes.func.isRequired,
};
