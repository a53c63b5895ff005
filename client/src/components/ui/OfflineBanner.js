import { formatMoment } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import useClock from '../../hooks/useClock';
import Banner from './Banner';

export default function OfflineBanner({ fetchedAt, isOnlySlow }) {
  const clock = useClock();
  const shown = fetchedAt
    ? `results from ${formatMoment(fetchedAt, clock.now, clock)}`
    : 'what is on this phone';
  const cause = isOnlySlow ? 'Slow signal' : 'Offline';
  return <Banner icon="cloud-offline-outline" text={`${cause} · showing ${shown}`} />;
}

OfflineBanner.propTypes = { fetchedAt: PropTypes.number, isOnlySlow: PropTypes.bool };
