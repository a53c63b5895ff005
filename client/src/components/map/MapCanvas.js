import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { movedCamera } from '../../utils/mapCamera';
import IconButton from '../ui/IconButton';
import Surface from './Surface';

const NO_MARKERS = [];
const CONTROL = 'border border-accent bg-card';

/** The map, with its round controls. It moves only when `camera` does, which `onMove` asks for. */
export default function MapCanvas({
  camera,
  markers = NO_MARKERS,
  location,
  onMove,
  onResize,
  onPressMarker,
  onRecentre,
  children,
}) {
  const [size, setSize] = useState(null);
  const handleLayout = ({
    nativeEvent: {
      layout: { width, height },
    },
  }) => {
    // A tab that is out of view has no size.
    if (width === 0) return;
    setSize({ width, height });
    onResize?.({ width, height });
  };
  const zoom = (zoomBy) => onMove(movedCamera(camera, { zoomBy }));
  return (
    <View testID="map-frame" className="flex-1" onLayout={handleLayout}>
      {size && <Surface {...{ camera, size, markers, location, onMove, onPressMarker }} />}
      {children}
      <View className="absolute bottom-4 right-3 items-center gap-2">
        <IconButton icon="add" label="Zoom in" className={CONTROL} onPress={() => zoom(1)} />
        <IconButton icon="remove" label="Zoom out" className={CONTROL} onPress={() => zoom(-1)} />
        {onRecentre && (
          <IconButton
            icon="locate"
            label="Recentre"
            className={`min-h-[50px] min-w-[50px] ${CONTROL}`}
            onPress={onRecentre}
          />
        )}
      </View>
    </View>
  );
}

MapCanvas.propTypes = {
  camera: PropTypes.object.isRequired,
  markers: PropTypes.array,
  location: PropTypes.object,
  onMove: PropTypes.func.isRequired,
  onResize: PropTypes.func,
  onPressMarker: PropTypes.func,
  onRecentre: PropTypes.func,
  children: PropTypes.node,
};
