const { once } = require('node:events');
const { rm } = require('node:fs/promises');

module.exports = async () => {
  const { child, dataDir } = globalThis.testServer;
  child.kill();
  await once(child, 'exit');
  await rm(dataDir, { recursive: true });
};
