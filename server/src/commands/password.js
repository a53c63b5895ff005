import { withDatabase } from '../data/database.js';
import { resetPassword } from '../services/accounts.js';

export default async function showNewPassword(config, email) {
  const password = await withDatabase(config, (db) => resetPassword(db, email));
  console.log(`${email} is signed out everywhere. The new password is:\n${password}`);
}
