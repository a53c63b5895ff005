import { TOWNS, isInBox } from '@local-experiences/domain';
import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { toScreen, viewportOf } from '../../utils/mapCamera';

const MOST_NAMES = 14;
const NAME_BOX = { width: 130, height: 44 };
const CLEAR_OF_MARKER = 22;
const NAME_MIDDLE = CLEAR_OF_MARKER + 8;

/** The largest towns in view whose names nothing covers. */
export default function TownNames({ camera, size, markers }) {
  const [west, south, east, north] = viewportOf(camera, size);
  const spots = markers.map((marker) => toScreen(marker, camera, size));
  const names = [];
  for (const town of TOWNS) {
    if (names.length === MOST_NAMES) break;
    if (!isInBox(town, { west, south, east, north })) continue;
    const { x, y } = toScreen(town, camera, size);
    const covers = (other) =>
      Math.abs(other.x - x) < NAME_BOX.width && Math.abs(other.y - y) < NAME_BOX.height;
    const isOverName = (spot) =>
      Math.abs(spot.x - x) < NAME_BOX.width / 2 &&
      Math.abs(spot.y - y - NAME_MIDDLE) < CLEAR_OF_MARKER;
    if (!names.some(covers) && !spots.some(isOverName)) names.push({ town, x, y });
  }
  return names.map(({ town, x, y }) => (
    <Text
      key={town.name + town.lat}
      aria-hidden
      selectable={false}
      numberOfLines={1}
      className="absolute text-center font-regular text-xs text-ink"
      style={{ left: x - NAME_BOX.width / 2, top: y + CLEAR_OF_MARKER, width: NAME_BOX.width }}
    >
      {town.name}
    </Text>
  ));
}

TownNames.propTypes = {
  camera: PropTypes.object.isRequired,
  markers: PropTypes.array.isRequired,
  size: PropTypes.object.isRequired,
};
