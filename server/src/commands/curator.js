import { withDatabase } from '../data/database.js';
import { setCurator } from '../services/accounts.js';

export default async function changeCurator(config, email, isCurator) {
  await withDatabase(config, (db) => setCurator(db, email, isCurator));
  console.log(`${email} is ${isCurator ? 'now' : 'no longer'} a curator`);
}
