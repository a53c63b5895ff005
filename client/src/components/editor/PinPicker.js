import { closestTown, formatDistance } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Text, View, useWindowDimensions } from 'react-native';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Sheet from '../ui/Sheet';
import MapCanvas from '../map/MapCanvas';

/** The pin stays in the middle, and the map moves under it. */
export default function PinPicker({ start, onPlace, onClose }) {
  const [camera, setCamera] = useState(start);
  const height = useWindowDimensions().height * 0.5;
  const { town, distanceM } = closestTown(camera);
  const footer = (
    <View className="gap-2 px-4 pt-2">
      <Text className="font-regular text-[13px] text-muted">
        {formatDistance(distanceM)} from the middle of {town.name}
      </Text>
      <Button icon="location" label="Place the pin here" onPress={() => onPlace(camera)} />
    </View>
  );
  return (
    <Sheet isOpen isFixed title="Move the map under the pin" footer={footer} onClose={onClose}>
      <View style={{ height }}>
        <MapCanvas camera={camera} onMove={setCamera} />
        <View pointerEvents="none" className="absolute inset-0 items-center justify-center pb-10">
          <Icon name="location" size={40} />
        </View>
      </View>
    </Sheet>
  );
}

PinPicker.propTypes = {
  start: PropTypes.object.isRequired,
  onPlace: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};
