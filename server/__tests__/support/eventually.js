import { setTimeout } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

/** Expects `read` to give a value, once what is under way has finished. */
export async function eventually(read, expected) {
  const asData = async () => JSON.parse(JSON.stringify(await read()));
  let value = await asData();
  for (let tries = 0; tries < 200 && !isDeepStrictEqual(value, expected); tries++) {
    await setTimeout(100);
    value = await asData();
  }
  expect(value).toEqual(expected);
}
