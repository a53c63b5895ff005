import { rm } from 'node:fs/promises';

export default () => rm(process.env.FIXTURE_DATA_DIR, { recursive: true });
