const DISTANCE_START = Buffer.from('{"distanceM":');
const [COMMA] = Buffer.from(',');
const MOST_DISTANCE_BYTES = DISTANCE_START.length + 9;

/**
 * Each slot's card and details as JSON in UTF-8, outside the JavaScript heap, so that a reply is
 * made by copying bytes. A card starts with a comma in place of its brace, to follow its distance.
 */
export class CardBytes {
  cards = [];
  details = [];

  put(slot, card, details) {
    const bytes = Buffer.from(JSON.stringify(card));
    bytes[0] = COMMA;
    this.cards[slot] = replaceIn(this.cards[slot], bytes);
    this.details[slot] = replaceIn(this.details[slot], Buffer.from(JSON.stringify(details)));
  }

  cardAt(slot) {
    return JSON.parse(`{${this.cards[slot].toString('utf8', 1)}`);
  }

  detailsAt(slot) {
    return JSON.parse(this.details[slot]);
  }

  /** The JSON of `fields` and `lists` as one object. Each of `lists` is hits, or an object of such lists. */
  toReply(fields, lists) {
    const parts = [JSON.stringify(fields).slice(0, -1), ','];
    addLists(parts, lists);
    let room = 0;
    for (const part of parts)
      room +=
        typeof part === 'string'
          ? part.length * 3
          : this.cards[part.slot].length + MOST_DISTANCE_BYTES;

    const reply = Buffer.allocUnsafe(room);
    let at = 0;
    for (const part of parts) {
      if (part === ',') {
        reply[at++] = COMMA;
      } else if (typeof part === 'string') {
        at += reply.write(part, at);
      } else {
        const distance = String(part.distanceM);
        for (let i = 0; i < DISTANCE_START.length; i++) reply[at++] = DISTANCE_START[i];
        for (let i = 0; i < distance.length; i++) reply[at++] = distance.charCodeAt(i);
        reply.set(this.cards[part.slot], at);
        at += this.cards[part.slot].length;
      }
    }
    return reply.subarray(0, at);
  }
}

/** Small buffers share slabs of memory, and one survivor keeps a whole slab, so a rewrite reuses its place if it can. */
function replaceIn(old, bytes) {
  if (!old) return bytes;
  const kept = old.length === bytes.length ? old : Buffer.allocUnsafeSlow(bytes.length);
  kept.set(bytes);
  return kept;
}

/** Adds an object's members and closing brace to `parts`, as text and hits. */
function addLists(parts, lists) {
  Object.entries(lists).forEach(([name, value], index) => {
    parts.push(`${index > 0 ? ',' : ''}"${name}":${Array.isArray(value) ? '[' : '{'}`);
    if (!Array.isArray(value)) return addLists(parts, value);
    value.forEach((hit, place) => (place > 0 ? parts.push(',', hit) : parts.push(hit)));
    parts.push(']');
  });
  parts.push('}');
}
