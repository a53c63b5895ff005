import { formatDistance } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { useSearch } from '../../hooks/useDiscovery';
import { clockShape } from '../../utils/shapes';
import Button from '../ui/Button';

/** Says why the map has no pins, and offers the way to what there is. */
export default function NothingInView({ query, clock, onShowPlace, onShowList }) {
  const nearestQuery = useMemo(() => ({ ...query, limit: 1 }), [query]);
  const { firstPage, items, isOutdated, isFromPhone } = useSearch(nearestQuery, clock.now, true);
  // The phone's few cards cannot tell that there is nothing here.
  if (!firstPage || isOutdated || isFromPhone) return null;
  const [nearest] = items;
  return (
    <View className="absolute inset-x-4 top-3 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 rounded-[10px] border border-line bg-card px-3">
      <Text role="status" className="font-medium text-sm text-ink">
        {nearest ? 'Nothing in view' : 'No matches'}
      </Text>
      {nearest && (
        <Button
          variant="plain"
          label={`Go to the nearest, ${formatDistance(nearest.distanceM)}`}
          onPress={() => onShowPlace(nearest)}
        />
      )}
      {!nearest && firstPage.similar.length > 0 && (
        <Button variant="plain" label="List similar" onPress={onShowList} />
      )}
    </View>
  );
}

NothingInView.propTypes = {
  query: PropTypes.object.isRequired,
  clock: clockShape.isRequired,
  onShowPlace: PropTypes.func.isRequired,
  onShowList: PropTypes.func.isRequired,
};
