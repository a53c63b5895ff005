import PropTypes from 'prop-types';
import { Text, View } from 'react-native';
import { CATEGORY_LOOKS } from '../../theme/categories';
import Icon from '../Icon';

const DISC = 'items-center justify-center rounded-full border-2 border-white';

export const markerLabel = (marker) => marker.title ?? `${marker.count} places`;
export const markerKey = (marker) => marker.id ?? `${marker.bbox} ${marker.count}`;

/** A pin in its category's colour, a cluster with its count, or with no `marker` the active location. */
export default function MarkerFace({ marker }) {
  if (!marker) return <View className="h-5 w-5 rounded-full border-[3px] border-white bg-here" />;
  if (marker.count) {
    return (
      <View className={`h-11 min-w-11 bg-brand px-1 ${DISC}`}>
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
  const { colour, icon } = CATEGORY_LOOKS[marker.category];
  return (
    <View className={`h-9 w-9 ${DISC}`} style={{ backgroundColor: colour }}>
      <Icon name={icon} size={16} tone="white" />
    </View>
  );
}

MarkerFace.propTypes = { marker: PropTypes.object };
