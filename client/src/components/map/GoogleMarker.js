import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

const CENTRED = { x: 0.5, y: 0.5 };
const DRAWN_WITHIN_MS = 500;

/** Google draws a marker from a snapshot, and taking one on every frame would stall a cheap phone. */
export default function GoogleMarker({ point, label, onPress, children }) {
  const [isDrawing, setDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setDrawing, DRAWN_WITHIN_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={{ latitude: point.lat, longitude: point.lng }}
      anchor={CENTRED}
      accessibilityLabel={label}
      tracksViewChanges={isDrawing}
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

GoogleMarker.propTypes = {
  point: PropTypes.object.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func,
  children: PropTypes.node,
};
