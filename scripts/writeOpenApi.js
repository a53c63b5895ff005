/** Writes docs/openapi.json from the API's calls and their schemas: node scripts/writeOpenApi.js */
import { writeFileSync } from 'node:fs';
import { describeApi } from '../server/src/routes/openApi.js';

writeFileSync(
  new URL('../docs/openapi.json', import.meta.url),
  `${JSON.stringify(describeApi(), null, 2)}\n`,
);
