const FIRST_CARD = Buffer.from('{"distanceM":');
const NEXT_CARD = Buffer.from(',{"distanceM":');
const [COMMA] = NEXT_CARD;
const MOST_DISTANCE_BYTES = 9;

/** Adds an object's members and closing brace to `parts`, as text, bytes and distances. */
function addLists(parts, lists, cards) {
  Object.entries(lists).forEach(([name, value], index) => {
    parts.push(`${index > 0 ? ',' : ''}"${name}":${Array.isArray(value) ? '[' : '{'}`);
    if (!Array.isArray(value)) return addLists(parts, value, cards);
    value.forEach((hit, place) => {
      parts.push(place > 0 ? NEXT_CARD : FIRST_CARD, hit.distanceM);
      cards.addBytes(hit.slot, parts);
    });
    parts.push(']');
  });
  parts.push('}');
}

/**
 * The JSON of `fields` and `lists` as one object, in bytes copied from a CardTexts.
 * Each of `lists` is hits, or an object of such lists.
 */
export function toReply(fields, lists, cards) {
  const parts = [`${JSON.stringify(fields).slice(0, -1)},`];
  addLists(parts, lists, cards);
  let room = 0;
  for (const part of parts)
    room +=
      typeof part === 'number'
        ? MOST_DISTANCE_BYTES
        : part.length * (typeof part === 'string' ? 3 : 1);

  const reply = Buffer.allocUnsafe(room);
  let at = 0;
  for (const part of parts) {
    if (typeof part === 'string') {
      at += reply.write(part, at);
    } else if (typeof part === 'number') {
      const digits = String(part);
      for (let i = 0; i < digits.length; i++) reply[at++] = digits.charCodeAt(i);
      reply[at++] = COMMA;
    } else {
      reply.set(part, at);
      at += part.length;
    }
  }
  return reply.subarray(0, at);
}
