import { withDatabase } from '../data/database.js';
import { archiveSamples } from '../data/experiences.js';

export default async function removeSamples(config) {
  console.log(`${await withDatabase(config, archiveSamples)} sample listings archived`);
}
