import PropTypes from 'prop-types';
import { Pressable, View } from 'react-native';
import useMapGestures from '../../hooks/useMapGestures';
import { toScreen } from '../../utils/mapCamera';
import Land from './Land';
import MarkerFace, { markerKey, markerLabel } from './MarkerFace';
import TownNames from './TownNames';

const SPOT = 'absolute h-11 w-14 items-center justify-center';

/** The map without tiles: the country's outline and its towns' names. */
export default function PlainSurface({ camera, size, markers, location, onMove, onPressMarker }) {
  const { shown, handlers } = useMapGestures(camera, onMove);
  const placed = (point) => {
    const { x, y } = toScreen(point, shown, size);
    return { left: x - 28, top: y - 22 };
  };
  return (
    <View
      testID="map"
      role="group"
      aria-label="Map: drag or use the arrow keys"
      tabIndex={0}
      className="absolute inset-0 overflow-hidden bg-sea web:cursor-grab web:touch-none"
      {...handlers}
    >
      <Land camera={shown} size={size} />
      <TownNames camera={shown} size={size} markers={markers} />
      {location && (
        <View
          testID="active-location"
          pointerEvents="none"
          className={SPOT}
          style={placed(location)}
        >
          <MarkerFace />
        </View>
      )}
      {markers.map((marker) => (
        <Pressable
          key={markerKey(marker)}
          testID={marker.count ? 'cluster' : `pin-${marker.category}`}
          role="button"
          aria-label={markerLabel(marker)}
          onPress={() => onPressMarker(marker)}
          className={`${SPOT} active:opacity-70`}
          style={placed(marker)}
        >
          <MarkerFace marker={marker} />
        </Pressable>
      ))}
    </View>
  );
}

PlainSurface.propTypes = {
  camera: PropTypes.object.isRequired,
  size: PropTypes.object.isRequired,
  markers: PropTypes.array.isRequired,
  location: PropTypes.object,
  onMove: PropTypes.func.isRequired,
  onPressMarker: PropTypes.func,
};
