/** Memory for replies, used again and again. A fresh buffer for each would cost more than filling it does. */

const BUFFER_BYTES = 128 * 1024;
const MOST_SPARE = 32;

const spare = [];
const lent = new WeakSet();

export function borrowBuffer() {
  const buffer = spare.pop() ?? Buffer.allocUnsafeSlow(BUFFER_BYTES);
  lent.add(buffer.buffer);
  return buffer;
}

/** To be called once nothing will read a reply again. Leaving it out only costs speed. */
export function returnBuffer({ buffer }) {
  if (lent.delete(buffer) && spare.length < MOST_SPARE) spare.push(Buffer.from(buffer));
}
