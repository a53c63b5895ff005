import { once } from 'node:events';
import { createApp } from '../app.js';
import { followCatalogue } from '../catalogue/follow.js';
import { withDatabase } from '../data/database.js';
import { countPublishedSamples, hasExperiences } from '../data/experiences.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { importSamples } from '../importer/samples.js';

async function serveFrom(db, config, { samples, samplesIfNew }) {
  const mediaStore = createDiskMediaStore(config.dataDir);
  if (samples || (samplesIfNew && !config.databaseUrl && !(await hasExperiences(db)))) {
    console.log('Loading the sample listings…');
    await importSamples({ db, mediaStore });
  }

  const sampleCount = await countPublishedSamples(db);
  if (sampleCount > 0)
    console.log(`${sampleCount} sample listings are published. "samples remove" archives them.`);

  const { catalogue, stop } = await followCatalogue(db);
  try {
    const server = createApp({ catalogue, mediaStore }).listen(config.port, config.host);
    await once(server, 'listening');
    const host = config.host === '127.0.0.1' ? 'localhost' : config.host;
    console.log(`Serving at http://${host}:${server.address().port}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => server.close());
    await once(server, 'close');
  } finally {
    await stop();
  }
}

export default function serve(config, options) {
  return withDatabase({ ...config, role: 'server' }, (db) => serveFrom(db, config, options));
}
