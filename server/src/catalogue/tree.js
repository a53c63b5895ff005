import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import KDBush from 'kdbush';

const POINTS_PER_LEAF = 32;

/** A k-d tree of `coords`, which has each point's x and then its y. */
export function buildTree(coords) {
  const tree = new KDBush(coords.length / 2, POINTS_PER_LEAF);
  for (let at = 0; at < coords.length; at += 2) tree.add(coords[at], coords[at + 1]);
  return tree.finish();
}

/** The same on another thread, which takes `coords` away. Sorting a large layer would hold up requests. */
export async function buildTreeAside(coords) {
  const worker = new Worker(new URL('treeWorker.js', import.meta.url), {
    workerData: coords,
    transferList: [coords.buffer],
  });
  const [data] = await once(worker, 'message');
  return KDBush.from(data);
}
