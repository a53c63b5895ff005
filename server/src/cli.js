#!/usr/bin/env node
import { program } from 'commander';
import dotenv from 'dotenv';
import showCoverage from './commands/coverage.js';
import exportFile from './commands/export.js';
import importFiles from './commands/import.js';
import removeSamples from './commands/samples.js';
import serve from './commands/serve.js';
import { readConfig } from './config.js';
import { UserError } from './errors.js';

dotenv.config({ quiet: true, path: new URL('../../.env', import.meta.url) });

const collect = (value, earlier = []) => [...earlier, value];

program.name('local-experiences').description('Serves and fills the catalogue of things to do');
program
  .command('serve')
  .description('serve the API and the web app')
  .option('--samples', 'load the sample listings first')
  .option('--samples-if-new', 'load them only into an empty embedded database')
  .action((options) => serve(readConfig(process.env), options));
program
  .command('import <files...>')
  .description('load places from CSV, TSV, xlsx or GeoJSON, as drafts')
  .option('--dry-run', 'check the files and save nothing')
  .option('--publish', 'publish them')
  .option('--overwrite', 'also update items that a curator has edited in the app')
  .option('--set <FIELD=VALUE>', 'fill a field that a row leaves empty', collect)
  .option('--map <FIELD=COLUMN>', 'read a field from this column', collect)
  .action((files, options) => importFiles(readConfig(process.env), files, options));
program
  .command('export <file.csv>')
  .description('write every item as CSV, with its photos in a folder beside it')
  .action((file) => exportFile(readConfig(process.env), file));
program
  .command('coverage')
  .description('count published items by province and category')
  .option('--json', 'print JSON')
  .action((options) => showCoverage(readConfig(process.env), options));
program
  .command('samples')
  .description('manage the sample listings')
  .command('remove')
  .description('archive the sample listings')
  .action(() => removeSamples(readConfig(process.env)));

await program.parseAsync().catch((error) => {
  console.error(error instanceof UserError || error.syscall ? error.message : error);
  process.exitCode = 1;
});
