import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { DARK_MAP_STYLE } from '../../theme/darkMapStyle';
import usePalette from '../../theme/usePalette';
import { ZOOMS, fromRegion, toRegion } from '../../utils/mapCamera';
import GoogleMarker from './GoogleMarker';
import MarkerFace, { markerKey, markerLabel } from './MarkerFace';

const LIGHT_MAP_STYLE = [];

export default function GoogleSurface({ camera, size, markers, location, onMove, onPressMarker }) {
  const { scheme, land } = usePalette();
  const map = useRef(null);
  const reported = useRef(camera);

  // A camera that the map did not report is one that was asked for.
  useEffect(() => {
    if (camera !== reported.current) map.current.animateToRegion(toRegion(camera, size));
    reported.current = camera;
  }, [camera, size]);
  const handleRegion = (region) => {
    reported.current = fromRegion(region, size);
    onMove(reported.current);
  };

  return (
    <MapView
      ref={map}
      testID="map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(camera, size)}
      customMapStyle={scheme === 'dark' ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      loadingBackgroundColor={land}
      maxZoomLevel={ZOOMS.most}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={handleRegion}
    >
      {location && (
        <GoogleMarker point={location} label={location.name}>
          <MarkerFace />
        </GoogleMarker>
      )}
      {markers.map((marker) => (
        <GoogleMarker
          key={markerKey(marker)}
          point={marker}
          label={markerLabel(marker)}
          onPress={() => onPressMarker(marker)}
        >
          <MarkerFace marker={marker} />
        </GoogleMarker>
      ))}
    </MapView>
  );
}

GoogleSurface.propTypes = {
  camera: PropTypes.object.isRequired,
  size: PropTypes.object.isRequired,
  markers: PropTypes.array.isRequired,
  location: PropTypes.object,
  onMove: PropTypes.func.isRequired,
  onPressMarker: PropTypes.func,
};
