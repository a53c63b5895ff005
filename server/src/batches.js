/** Small enough that the embedded database, which blocks while it works, answers in between. */
const BATCH_SIZE = 250;

export function* inBatches(items, size = BATCH_SIZE) {
  for (let at = 0; at < items.length; at += size) yield items.slice(at, at + size);
}
