/** Works out which rows are one item, and which stored item that is. */
import { PlaceIndex, areApart, hasPoint } from './PlaceIndex.js';

function groupRows(rows, defaults) {
  const groups = [];
  const byId = new Map();
  const byPlace = new PlaceIndex();
  for (const row of rows) {
    const {
      id,
      title,
      town = defaults.town,
      address = defaults.address,
      lat = defaults.lat,
      lng = defaults.lng,
    } = row.values;
    const place = { id, title, town, address, lat, lng, rows: [row] };
    const known = id ? byId.get(id) : byPlace.find(place);
    if (known) {
      known.rows.push(row);
      if (id && areApart(known, place)) known.isSeveralPlaces = true;
      if (hasPoint(place) && !hasPoint(known)) byPlace.givePoint(known, { lat, lng });
    } else {
      groups.push(place);
      byPlace.add(place);
      if (id) byId.set(id, place);
    }
  }
  return groups;
}

/**
 * `[{id, title, rows, isNew, isSeveralPlaces}]`, with the id of the stored item that the rows update, or
 * else any that they give. Rows are several places when one was copied and kept its id.
 */
export function matchRows(rows, storedPlaces, defaults) {
  const groups = groupRows(rows, defaults);
  const stored = new PlaceIndex();
  for (const place of storedPlaces) stored.add(place);
  const storedIds = new Set(storedPlaces.map(({ id }) => id));
  const claimed = new Set(groups.map(({ id }) => id));
  // A point is a surer claim than an address.
  for (const group of groups.toSorted((a, b) => hasPoint(b) - hasPoint(a))) {
    if (!storedIds.has(group.id))
      group.id = stored.find(group, ({ id }) => !claimed.has(id))?.id ?? group.id;
    group.isNew = !storedIds.has(group.id);
    claimed.add(group.id);
  }
  return groups;
}
