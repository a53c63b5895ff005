import { formatMoment } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import useClock from '../../hooks/useClock';
import Banner from './Banner';

export default function OfflineBanner({ fetchedAt }) {
  const clock = useClock();
  const shown = fetchedAt
    ? `results from ${formatMoment(fetchedAt, clock.now, clock)}`
    : 'what is on this phone';
  return <Banner icon="cloud-offline-outline" text={`Offline · showing ${shown}`} />;
}

OfflineBanner.propTypes = { fetchedAt: PropTypes.number };
