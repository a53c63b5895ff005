const totalLength = (lists) => lists.reduce((sum, list) => sum + list.length, 0);

/**
 * Union, intersection and difference of lists of slots, in time that goes by the lists' lengths.
 * A bit set would cost a pass over the whole catalogue for each, however few slots match.
 * Operands are lists of lists, each standing for its union.
 */
export class SlotAlgebra {
  marks = new Uint32Array(0);
  latestMark = 0;

  makeRoomFor(slot) {
    if (slot < this.marks.length) return;
    this.marks = new Uint32Array(Math.ceil(slot * 1.5) + 64);
    this.found = new Uint32Array(this.marks.length);
  }

  newMark() {
    if (this.latestMark === 2 ** 30) this.marks.fill((this.latestMark = 0));
    return ++this.latestMark;
  }

  markAll(lists) {
    const { marks } = this;
    const mark = this.newMark();
    for (const list of lists) for (let i = 0; i < list.length; i++) marks[list[i]] = mark;
    return mark;
  }

  /** Each slot of `lists` once, leaving out those of `excluded`. */
  anyOf(lists, excluded = []) {
    const mark = this.markAll(excluded);
    const { marks, found } = this;
    let count = 0;
    for (const list of lists) {
      for (let i = 0; i < list.length; i++) {
        const slot = list[i];
        if (marks[slot] === mark) continue;
        marks[slot] = mark;
        found[count++] = slot;
      }
    }
    return count > 0 ? found.slice(0, count) : new Uint32Array(0);
  }

  /** What every operand has, as an operand. */
  allOf(operands) {
    if (operands.length === 1) return operands[0];
    const [shortest = [], ...others] = [...operands].sort(
      (a, b) => totalLength(a) - totalLength(b),
    );
    let common = shortest;
    for (const lists of others) {
      if (totalLength(common) === 0) break;
      const mark = this.markAll(lists);
      const kept = [];
      for (const list of common)
        for (let i = 0; i < list.length; i++) if (this.marks[list[i]] === mark) kept.push(list[i]);
      common = [kept];
    }
    return common;
  }
}
