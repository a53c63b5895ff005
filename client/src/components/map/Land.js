import { LAND_RINGS } from '@local-experiences/domain/land';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import usePalette from '../../theme/usePalette';
import { toScreen, toWorld } from '../../utils/mapCamera';

const DRAWN_AT_ZOOM = 8;

// Closer than this, the coarse outline would put beaches at sea.
const CLOSEST_ZOOM_WITH_COAST = 12;

const PATHS = LAND_RINGS.map((ring) => {
  const points = ring.map(([lng, lat]) => toWorld({ lat, lng }, DRAWN_AT_ZOOM));
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
});

export default function Land({ camera, size }) {
  const { land, coast } = usePalette();
  if (camera.zoom > CLOSEST_ZOOM_WITH_COAST) return <View className="absolute inset-0 bg-land" />;
  const { x, y } = toScreen({ lat: 0, lng: 0 }, camera, size);
  const scale = 2 ** (camera.zoom - DRAWN_AT_ZOOM);
  return (
    <Svg aria-hidden {...size}>
      <G
        transform={`translate(${x} ${y}) scale(${scale})`}
        fill={land}
        stroke={coast}
        strokeWidth={1 / scale}
      >
        {PATHS.map((path, index) => (
          <Path key={index} d={path} />
        ))}
      </G>
    </Svg>
  );
}

Land.propTypes = { camera: PropTypes.object.isRequired, size: PropTypes.object.isRequired };
