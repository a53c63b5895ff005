import { metresBetween } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useSearch } from '../../hooks/useDiscovery';
import { measuredFrom } from '../../utils/cards';
import { clockShape } from '../../utils/shapes';
import CardRow from '../cards/CardRow';
import ListEnd from '../ui/ListEnd';
import Pending from '../ui/Pending';

/** The items of a cluster that no zoom would part, found by searching around its middle. */
export default function SpotList({ bbox, query, location, clock, onOpen }) {
  const [west, south, east, north] = bbox;
  const spotQuery = useMemo(() => {
    const middle = { lat: (south + north) / 2, lng: (west + east) / 2 };
    return {
      ...query,
      ...middle,
      similar: false,
      radiusKm: (metresBetween(middle, { lat: north, lng: east }) + 1) / 1000,
    };
  }, [query, west, south, east, north]);
  const { items, firstPage, hasFailed, refresh, nextPage } = useSearch(spotQuery, clock.now, true);
  if (!firstPage) return <Pending cards={1} hasFailed={hasFailed} onRetry={refresh} />;
  return (
    <>
      {items.map((card) => (
        <CardRow key={card.id} card={measuredFrom(location, card)} clock={clock} onOpen={onOpen} />
      ))}
      <ListEnd nextPage={nextPage} />
    </>
  );
}

SpotList.propTypes = {
  bbox: PropTypes.array.isRequired,
  query: PropTypes.object.isRequired,
  location: PropTypes.object.isRequired,
  clock: clockShape.isRequired,
  onOpen: PropTypes.func.isRequired,
};
