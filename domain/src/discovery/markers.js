import { COUNTRY_BOX, toRadians } from '../distance.js';
import { Selection } from './Selection.js';

const TILE_PX = 256;
const CELL_PX = 64;
const MARKER_PX = 48;

/** Bounds the reply's size, whatever box and zoom are asked for. */
const MOST_CELLS = 200;

// On a Mercator map of South Africa, a pixel covers about this much less latitude than longitude.
const LAT_PER_LNG = Math.cos(toRadians(29));

/** Cells are fixed to the globe, so that clusters stay put while the map is dragged. */
function gridOver(box, zoom) {
  for (let level = Math.floor(zoom); ; level--) {
    const perLng = (TILE_PX * 2 ** level) / 360 / CELL_PX;
    const perLat = perLng / LAT_PER_LNG;
    const firstColumn = Math.floor(box.west * perLng);
    const firstRow = Math.floor(box.south * perLat);
    const columns = Math.floor(box.east * perLng) - firstColumn + 1;
    const rows = Math.floor(box.north * perLat) - firstRow + 1;
    if (columns * rows <= MOST_CELLS) return { perLng, perLat, firstColumn, firstRow, columns };
  }
}

class Group {
  constructor(slot, lat, lng) {
    this.slot = slot;
    this.count = 0;
    this.latSum = this.lngSum = 0;
    this.south = this.north = lat;
    this.west = this.east = lng;
  }

  get lat() {
    return this.south === this.north ? this.south : this.latSum / this.count;
  }

  get lng() {
    return this.west === this.east ? this.west : this.lngSum / this.count;
  }

  stretchTo(lat, lng) {
    if (lat < this.south) this.south = lat;
    if (lat > this.north) this.north = lat;
    if (lng < this.west) this.west = lng;
    if (lng > this.east) this.east = lng;
  }

  add(count, latSum, lngSum) {
    this.count += count;
    this.latSum += latSum;
    this.lngSum += lngSum;
  }

  absorb(other) {
    this.add(other.count, other.latSum, other.lngSum);
    this.stretchTo(other.south, other.west);
    this.stretchTo(other.north, other.east);
  }
}

function groupByCell(selection, box, { perLng, perLat, firstColumn, firstRow, columns }) {
  const { table } = selection;
  const { points } = table;
  const { west, south, east, north } = box;
  const slots = selection.withTags(
    selection.textSlots ?? table.layer(selection.narrowestLayer()).slotsInBox(box),
  );
  const cells = new Array(MOST_CELLS).fill(null);
  for (let i = 0; i < slots.length; i++) {
    const slot = slots[i];
    const lat = points[slot * 2];
    const lng = points[slot * 2 + 1];
    if (lat < south || lat > north || lng < west || lng > east || !selection.accepts(slot))
      continue;
    const cell =
      (Math.floor(lat * perLat) - firstRow) * columns + Math.floor(lng * perLng) - firstColumn;
    const group = (cells[cell] ??= new Group(slot, lat, lng));
    group.add(1, lat, lng);
    group.stretchTo(lat, lng);
  }
  return cells.filter(Boolean);
}

/** Groups in neighbouring cells can lie so close that their markers would cover each other. */
function mergeOverlapping(groups, { perLng, perLat }) {
  const kept = [];
  for (const group of groups.sort((a, b) => b.count - a.count)) {
    const x = group.lng * perLng * CELL_PX;
    const y = group.lat * perLat * CELL_PX;
    const cover = kept.find((other) => (other.x - x) ** 2 + (other.y - y) ** 2 < MARKER_PX ** 2);
    if (cover) cover.group.absorb(group);
    else kept.push({ group, x, y });
  }
  return kept.map(({ group }) => group);
}

/** Every match in `query.bbox`, in one pin or one cluster: `{pinSlots, clusters}`. */
export function findMarkers(table, query, now) {
  const [west, south, east, north] = query.bbox;
  const box = {
    west: Math.max(west, COUNTRY_BOX.west),
    south: Math.max(south, COUNTRY_BOX.south),
    east: Math.min(east, COUNTRY_BOX.east),
    north: Math.min(north, COUNTRY_BOX.north),
  };
  if (box.west > box.east || box.south > box.north) return { pinSlots: [], clusters: [] };

  const grid = gridOver(box, query.zoom);
  const groups = mergeOverlapping(groupByCell(new Selection(table, query, now), box, grid), grid);
  return {
    pinSlots: groups.filter((group) => group.count === 1).map((group) => group.slot),
    clusters: groups
      .filter((group) => group.count > 1)
      .map(({ lat, lng, count, west, south, east, north }) => ({
        lat: Math.round(lat * 1e6) / 1e6,
        lng: Math.round(lng * 1e6) / 1e6,
        count,
        bbox: [west, south, east, north],
      })),
  };
}

/** What the map needs of a listing. */
export const toPin = ({ id, title, category, lat, lng }) => ({ id, title, category, lat, lng });
