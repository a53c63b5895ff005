#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import { readConfig } from './config.js';
import { UserError, isDiskFull, isOutage } from './errors.js';

dotenv.config({ quiet: true, path: ['.env', new URL('../../.env', import.meta.url)] });

const collect = (value, earlier = []) => [...earlier, value];

/** An action that loads only its own file, and passes it the settings and then its arguments. */
const run =
  (name) =>
  async (...values) =>
    (await import(`./commands/${name}.js`)).default(readConfig(process.env), ...values);

function explain(error) {
  if (isDiskFull(error)) return 'The disk is full. Free some space, then run this again.';
  if (isOutage(error)) return `The database cannot be reached: ${error.message || error.code}`;
  return error instanceof UserError || error.syscall ? error.message : error;
}

program.name('local-experiences').description('Serves and fills the catalogue of things to do');
program
  .command('serve')
  .description('serve the API and the web app')
  .option('--samples', 'load the sample listings first')
  .option('--samples-if-new', 'load them only into an empty embedded database')
  .action(run('serve'));
program
  .command('import <files...>')
  .description('load places from CSV, TSV, xlsx or GeoJSON, as drafts')
  .option('--dry-run', 'check the files and save nothing')
  .option('--publish', 'publish them')
  .option('--overwrite', 'also update items that a curator has edited in the app')
  .option('--set <FIELD=VALUE>', 'fill a field that a row leaves empty', collect)
  .option('--map <FIELD=COLUMN>', 'read a field from this column', collect)
  .action(run('import'));
program
  .command('export <file.csv>')
  .description('write every item as CSV, with its photos in a folder beside it')
  .action(run('export'));
program
  .command('coverage')
  .description('count published items by province and category')
  .option('--json', 'print JSON')
  .action(run('coverage'));
program
  .command('samples')
  .description('manage the sample listings')
  .command('remove')
  .description('archive the sample listings')
  .action(run('samples'));

const curator = program.command('curator').description('say who may edit the catalogue in the app');
curator
  .command('grant <email>')
  .description('make a member a curator')
  .action((email) => run('curator')(email, true));
curator
  .command('revoke <email>')
  .description('take that away')
  .action((email) => run('curator')(email, false));
program
  .command('password')
  .description("manage a member's password")
  .command('reset <email>')
  .description('print a new password, and end their sessions')
  .action(run('password'));

program
  .command('backup <dir>')
  .description('write the database and photos to a new folder')
  .action(run('backup'));
program
  .command('restore <dir>')
  .description('fill an empty database from a backup, with no server running')
  .action(run('restore'));

await program.parseAsync().catch((error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
