import { readAhead } from '../batches.js';
import { readChanges, readExperiences } from '../data/experiences.js';
import { Catalogue } from './Catalogue.js';

const POLL_MS = 300;

/**
 * Loads the catalogue and keeps it in step with the database: `{catalogue, catchUp, stop}`.
 * `catchUp` resolves once every write before it shows, or the database has failed to answer.
 */
export async function followCatalogue(db, log) {
  const catalogue = new Catalogue();
  let snapshot;

  async function applyChanges() {
    const changes = await readChanges(db, snapshot);
    for await (const batch of readAhead(changes.ids, (ids) => readExperiences(db, ids))) {
      for (const experience of batch) catalogue.apply(experience);
    }
    await catalogue.table.settle();
    snapshot = changes.snapshot;
  }
  await applyChanges();

  let isFailing = false;
  async function runRound() {
    waitingRound = null;
    try {
      await applyChanges();
      if (isFailing) log.info('The database is back');
      isFailing = false;
    } catch (error) {
      if (!isFailing) log.warn({ error }, 'Answering from memory until the database is back');
      isFailing = true;
    }
  }

  // Callers share the round that has not started yet, however many writes arrive.
  let waitingRound = null;
  let latestRound = Promise.resolve();
  const catchUp = () => (waitingRound ??= latestRound = latestRound.then(runRound));

  const timer = setInterval(catchUp, POLL_MS);
  function stop() {
    clearInterval(timer);
    return latestRound;
  }
  return { catalogue, catchUp, stop };
}
