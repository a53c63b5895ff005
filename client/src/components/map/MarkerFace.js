import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import CategoryDisc from '../cards/CategoryDisc';

export const markerLabel = (marker) => marker.title ?? `${marker.count} places`;
export const markerKey = (marker) => marker.id ?? `${marker.bbox} ${marker.count}`;

/** A pin in its category's colour, a cluster with its count, or with no `marker` the active location. */
export default function MarkerFace({ marker }) {
  if (!marker) {
    // The halo is wider than a cluster, so it still shows from under one.
    return (
      <View className="h-16 w-16 shrink-0 items-center justify-center">
        <View className="absolute inset-0 rounded-full bg-here opacity-25" />
        <View className="h-5 w-5 rounded-full border-[3px] border-white bg-here" />
      </View>
    );
  }
  if (marker.count) {
    return (
      <View className="h-11 min-w-11 items-center justify-center rounded-full border-2 border-white bg-brand px-1">
        <Text
          allowFontScaling={false}
          selectable={false}
          className="font-heavy text-[13px] text-white"
        >
          {marker.count < 10_000 ? marker.count : `${Math.floor(marker.count / 1000)}k`}
        </Text>
      </View>
    );
  }
  return <CategoryDisc category={marker.category} />;
}

MarkerFace.propTypes = { marker: PropTypes.object };
