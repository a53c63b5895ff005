/** A camera is `{lat, lng, zoom}` on a Web Mercator map, and a size is `{width, height}` in points. */
import { COUNTRY_BOX, toRadians } from '@local-experiences/domain';

const TILE_SIZE = 256;
export const ZOOMS = { least: 4, town: 11, suburb: 13, most: 18 };

const worldSize = (zoom) => TILE_SIZE * 2 ** zoom;
const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const toWorld = ({ lat, lng }, zoom) => ({
  x: (lng / 360) * worldSize(zoom),
  y: (-Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * worldSize(zoom),
});

const fromWorld = ({ x, y }, zoom) => ({
  lat: (Math.atan(Math.sinh((-y / worldSize(zoom)) * 2 * Math.PI)) * 180) / Math.PI,
  lng: (x / worldSize(zoom)) * 360,
});

export function toScreen(point, camera, { width, height }) {
  const [own, centre] = [point, camera].map((place) => toWorld(place, camera.zoom));
  return { x: own.x - centre.x + width / 2, y: own.y - centre.y + height / 2 };
}

/** The point that lies this many points from the camera's centre. */
function pointAtOffset(camera, dx, dy) {
  const { x, y } = toWorld(camera, camera.zoom);
  return fromWorld({ x: x + dx, y: y + dy }, camera.zoom);
}

/** The camera after a drag and a change of zoom, kept over the country. */
export function movedCamera(camera, { dx = 0, dy = 0, zoomBy = 0 }) {
  const { lat, lng } = pointAtOffset(camera, -dx, -dy);
  const { west, south, east, north } = COUNTRY_BOX;
  return {
    lat: clamp(lat, south, north),
    lng: clamp(lng, west, east),
    zoom: clamp(camera.zoom + zoomBy, ZOOMS.least, ZOOMS.most),
  };
}

/** `[west, south, east, north]` of what the camera sees. */
export function viewportOf(camera, { width, height }) {
  const [southWest, northEast] = [-0.5, 0.5].map((side) =>
    pointAtOffset(camera, side * width, -side * height),
  );
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat].map((degrees) =>
    Number(degrees.toFixed(6)),
  );
}

/** The closest camera that shows a box in the middle two thirds of the map. */
export function cameraFitting([west, south, east, north], { width, height }) {
  const [from, to] = [toWorld({ lat: north, lng: west }, 0), toWorld({ lat: south, lng: east }, 0)];
  const zoom = Math.log2(Math.min(width / (to.x - from.x), height / (to.y - from.y)) / 1.5);
  return {
    ...fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0),
    zoom: Math.min(zoom, ZOOMS.most),
  };
}

/** A camera as react-native-maps' region. */
export function toRegion(camera, size) {
  const [west, south, east, north] = viewportOf(camera, size);
  return {
    latitude: camera.lat,
    longitude: camera.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export const fromRegion = ({ latitude, longitude, longitudeDelta }, { width }) => ({
  lat: latitude,
  lng: longitude,
  zoom: clamp(Math.log2((360 * width) / TILE_SIZE / longitudeDelta), 0, ZOOMS.most),
});
