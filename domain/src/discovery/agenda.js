import { METRES_PER_DEGREE } from '../distance.js';
import { MATCHES_BY_HOURS } from '../time/timetable.js';

const agendas = new WeakMap();

/** With its latitudes side by side, most of a group can be ruled out without touching the table. */
const toGroup = (table, slots) => ({
  slots: Uint32Array.from(slots),
  latitudes: new Float64Array(slots.map((slot) => table.points[slot * 2])),
});

function mayBeInCircle({ slots, latitudes }, { table, origin, reachM }) {
  const reach = (reachM + 1) / METRES_PER_DEGREE;
  const { scratch } = table;
  const { lat } = origin;
  let count = 0;
  for (let i = 0; i < slots.length; i++)
    if (Math.abs(latitudes[i] - lat) <= reach) scratch[count++] = slots[i];
  return scratch.subarray(0, count);
}

function drawUp({ table, windowVerdicts, now }) {
  const byStart = new Map();
  let until = Infinity;
  for (let slot = 0; slot < table.size; slot++) {
    if (!table.hasDates[slot]) continue;
    const start = windowVerdicts.rankOf(table.timetableIds[slot], now);
    if (start >= MATCHES_BY_HOURS) continue;
    until = Math.min(until, windowVerdicts.expiryOf(table.timetableIds[slot]));
    if (byStart.has(start)) byStart.get(start).push(slot);
    else byStart.set(start, [slot]);
  }
  const groups = [...byStart].sort(([a], [b]) => a - b).map(([, slots]) => toGroup(table, slots));
  return { groups, from: now, until, datesVersion: table.datesVersion };
}

/**
 * Yields the candidates with a date in a selection's window, grouped by start, soonest first. The
 * whole table's groups are kept until one of those dates ends, or a dated listing changes or moves.
 */
export function* agendaFor(selection) {
  const { table, windowVerdicts, now } = selection;
  let agenda = agendas.get(windowVerdicts);
  if (!(agenda?.datesVersion === table.datesVersion && agenda.from <= now && now < agenda.until)) {
    agenda = drawUp(selection);
    agendas.set(windowVerdicts, agenda);
  }
  for (const group of agenda.groups) {
    const slots = selection.withTags(mayBeInCircle(group, selection.circle));
    if (slots.length > 0) yield slots;
  }
}
