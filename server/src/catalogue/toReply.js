import { borrowBuffer } from './replyBuffers.js';

const DISTANCE = new Uint8Array(Buffer.from(',"distanceM":'));

/** Builds JSON by copying the bytes of a CardTexts. */
class ReplyWriter {
  buffer = borrowBuffer();
  length = 0;

  constructor(cards) {
    this.cards = cards;
  }

  makeRoom(bytes) {
    if (this.length + bytes <= this.buffer.length) return;
    this.buffer = Buffer.concat([this.buffer], 2 * (this.length + bytes));
  }

  /** For a few characters, a loop is quicker than a call to the encoder. */
  addAscii(text) {
    this.makeRoom(text.length);
    const { buffer, length } = this;
    for (let i = 0; i < text.length; i++) buffer[length + i] = text.charCodeAt(i);
    this.length += text.length;
  }

  addBytes(bytes) {
    this.makeRoom(bytes.length);
    this.buffer.set(bytes, this.length);
    this.length += bytes.length;
  }

  addCards(hits) {
    for (let place = 0; place < hits.length; place++) {
      this.addAscii(place > 0 ? '},{' : '[{');
      this.cards.writeFields(hits[place].slot, this);
      this.addBytes(DISTANCE);
      this.addAscii(String(hits[place].distanceM));
    }
    this.addAscii(hits.length > 0 ? '}]' : '[]');
  }

  /** An object's members, each of which is hits or an object of such lists, and its closing brace. */
  addLists(lists) {
    Object.entries(lists).forEach(([name, value], index) => {
      this.addAscii(`${index > 0 ? ',' : ''}"${name}":${Array.isArray(value) ? '' : '{'}`);
      if (Array.isArray(value)) this.addCards(value);
      else this.addLists(value);
    });
    this.addAscii('}');
  }
}

/** The JSON of `fields` and `lists` as one object, in bytes. */
export function toReply(fields, lists, cards) {
  const writer = new ReplyWriter(cards);
  writer.addBytes(Buffer.from(`${JSON.stringify(fields).slice(0, -1)},`));
  writer.addLists(lists);
  return writer.buffer.subarray(0, writer.length);
}
