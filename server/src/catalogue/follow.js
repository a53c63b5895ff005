import { readChanges, readExperiences } from '../data/experiences.js';
import { Catalogue } from './Catalogue.js';

const BATCH_SIZE = 500;
const POLL_MS = 400;

/** Loads the catalogue and keeps it in step with the database: `{catalogue, catchUp, stop}`. */
export async function followCatalogue(db) {
  const catalogue = new Catalogue();
  let snapshot;
  let latestRound = Promise.resolve();

  async function applyChanges() {
    const changes = await readChanges(db, snapshot);
    for (let at = 0; at < changes.ids.length; at += BATCH_SIZE) {
      const batch = await readExperiences(db, changes.ids.slice(at, at + BATCH_SIZE));
      for (const experience of batch) catalogue.apply(experience);
    }
    catalogue.table.settle();
    snapshot = changes.snapshot;
  }
  const catchUp = () => (latestRound = latestRound.then(applyChanges, applyChanges));
  await catchUp();

  let timer;
  let isStopped = false;
  let isFailing = false;
  async function poll() {
    try {
      await catchUp();
      isFailing = false;
    } catch (error) {
      if (!isFailing)
        console.error(`Answering from memory until the database is back: ${error.message}`);
      isFailing = true;
    }
    if (!isStopped) timer = setTimeout(poll, POLL_MS);
  }
  timer = setTimeout(poll, POLL_MS);

  async function stop() {
    isStopped = true;
    clearTimeout(timer);
    await Promise.allSettled([latestRound]);
  }
  return { catalogue, catchUp, stop };
}
