import { cp, mkdtemp, rm } from 'node:fs/promises';
import NativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { startServerProcess } from '../../../server/__tests__/support/command.js';

/** Files run side by side, so each has a real server of its own, on a copy of the fixture's data. */
export default class extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.dataDir = await mkdtemp(`${process.env.FIXTURE_DATA_DIR}-`);
    await cp(process.env.FIXTURE_DATA_DIR, this.dataDir, { recursive: true });
    this.server = await startServerProcess({ DATA_DIR: this.dataDir });
    this.global.process.env.TEST_API_URL = this.server.url;
    // The presets replace fetch with a stub.
    this.global.nodeFetch = fetch;
  }

  async teardown() {
    await super.teardown();
    await this.server?.stop();
    await rm(this.dataDir, { recursive: true });
  }
}
