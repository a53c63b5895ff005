import { once } from 'node:events';
import { followCatalogue } from '../catalogue/follow.js';
import { withDatabase } from '../data/database.js';
import { countPublishedSamples, hasExperiences } from '../data/experiences.js';
import { createDiskMediaStore } from '../data/mediaStore.js';
import { UserError } from '../errors.js';
import { createHttpServer } from '../httpServer.js';
import { createLog } from '../log.js';

const LONGEST_STOP_MS = 20_000;

async function listen(server, { port, host }) {
  await once(server.listen(port, host), 'listening').catch(({ code, message }) => {
    throw new UserError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${message}`,
    );
  });
}

/** Takes no more requests, and finishes those under way. */
async function drain(server) {
  const closed = once(server.close(), 'close');
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_STOP_MS);
  await closed;
  clearInterval(sweep);
  clearTimeout(deadline);
}

async function serveFrom(db, config, { samples, samplesIfNew }) {
  const mediaStore = createDiskMediaStore(config.dataDir);
  if (samples || (samplesIfNew && !config.databaseUrl && !(await hasExperiences(db)))) {
    console.log('Loading the sample listings…');
    const { importSamples } = await import('../importer/samples.js');
    await importSamples({ db, mediaStore });
  }

  const sampleCount = await countPublishedSamples(db);
  if (sampleCount > 0)
    console.log(`${sampleCount} sample listings are published. "samples remove" archives them.`);

  const log = createLog();
  // The app's modules load while the database lists the catalogue.
  const [{ createApp }, { catalogue, catchUp, stop }] = await Promise.all([
    import('../app.js'),
    followCatalogue(db, log),
  ]);
  try {
    const server = createHttpServer(createApp({ config, log, db, mediaStore, catalogue, catchUp }));
    const stopSignal = Promise.race(['SIGINT', 'SIGTERM'].map((signal) => once(process, signal)));
    await listen(server, config);
    const host = config.host === '127.0.0.1' ? 'localhost' : config.host;
    console.log(`Serving at http://${host}:${server.address().port}`);
    await stopSignal;
    await drain(server);
  } finally {
    await stop();
  }
}

export default function serve(config, options) {
  return withDatabase({ ...config, role: 'server' }, (db) => serveFrom(db, config, options));
}
