const CHUNK_BYTES = 4_000_000;
const MOST_BYTES_PER_UNIT = 3;

/**
 * A text for each slot, as UTF-8 in large buffers. As strings, or a buffer each, the same texts would
 * take half as much memory again, and the garbage collector would have to visit every one.
 */
export class TextColumn {
  chunks = [];
  // Each chunk's ArrayBuffer, as asking a chunk for it is a call out of JavaScript.
  memories = [];
  used = CHUNK_BYTES;
  // For each slot: its chunk, start, length, and the room it has to grow in.
  places = new Uint32Array(0);

  set(slot, text) {
    if (slot * 4 >= this.places.length) {
      const places = new Uint32Array(Math.ceil(slot * 1.5 + 64) * 4);
      places.set(this.places);
      this.places = places;
    }
    const { places, chunks } = this;
    const at = slot * 4;
    const room = places[at + 3];
    if (room > 0 && Buffer.byteLength(text) <= room) {
      places[at + 2] = chunks[places[at]].write(text, places[at + 1]);
      return;
    }

    // A text that outgrows its place gets twice what it needs, which bounds the space left behind.
    const growth = room > 0 ? 2 : 1;
    if (this.used + text.length * MOST_BYTES_PER_UNIT * growth > CHUNK_BYTES) {
      chunks.push(Buffer.allocUnsafeSlow(CHUNK_BYTES));
      this.memories.push(chunks.at(-1).buffer);
      this.used = 0;
    }
    const length = chunks.at(-1).write(text, this.used);
    places[at] = chunks.length - 1;
    places[at + 1] = this.used;
    places[at + 2] = length;
    places[at + 3] = length * growth;
    this.used += length * growth;
  }

  /** All but the first and last byte, as a view that is valid until the slot is next set. */
  innerBytesAt(slot) {
    const { places } = this;
    return new Uint8Array(
      this.memories[places[slot * 4]],
      places[slot * 4 + 1] + 1,
      places[slot * 4 + 2] - 2,
    );
  }

  textAt(slot) {
    const [chunk, start, length] = this.places.subarray(slot * 4);
    return this.chunks[chunk].toString('utf8', start, start + length);
  }
}
