/** Small enough that the embedded database, which blocks while it works, answers in between. */
const BATCH_SIZE = 250;

export function* inBatches(items) {
  for (let at = 0; at < items.length; at += BATCH_SIZE) yield items.slice(at, at + BATCH_SIZE);
}

/** Yields an array's entries while emptying it, so that memory is freed as the work goes. */
export function* draining(items) {
  items.reverse();
  while (items.length > 0) yield items.pop();
}

const BATCHES_AHEAD = 3;

/** Yields `read(batch)` for each batch in order, while the database works on the next few. */
export async function* readAhead(items, read) {
  const reads = [];
  for (const batch of inBatches(items)) {
    reads.push(read(batch));
    // A failure is thrown when its turn comes, and must not count as unhandled before then.
    reads.at(-1).catch(() => {});
    if (reads.length > BATCHES_AHEAD) yield reads.shift();
  }
  yield* reads;
}
