import { parentPort, workerData } from 'node:worker_threads';
import { buildTree } from './tree.js';

const { data } = buildTree(workerData);
parentPort.postMessage(data, [data]);
