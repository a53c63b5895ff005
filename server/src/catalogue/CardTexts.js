import { TextColumn } from './TextColumn.js';
import { packDetails, toSchedule, toSummary, unpackDetails } from './cards.js';

/**
 * A table's cards as JSON. A card is its summary followed by its schedule, which is kept once for
 * all that share a timetable. The braces are left off where the pieces join.
 */
export class CardTexts {
  summaries = new TextColumn();
  schedules = new TextColumn();
  details = new TextColumn();

  constructor(table) {
    this.table = table;
  }

  /** To be called after the table has taken the experience. */
  set(slot, experience) {
    this.summaries.set(slot, JSON.stringify(toSummary(experience)).slice(1, -1));
    this.details.set(slot, JSON.stringify(packDetails(experience)));
    const timetableId = this.table.timetableIds[slot];
    if (this.table.timetables.entries[timetableId].users === 1)
      this.schedules.set(timetableId, `,${JSON.stringify(toSchedule(experience)).slice(1)}`);
  }

  /** Adds a card's bytes, without the opening brace, to a list. */
  addBytes(slot, parts) {
    parts.push(this.summaries.bytesAt(slot), this.schedules.bytesAt(this.table.timetableIds[slot]));
  }

  summaryAt(slot) {
    return JSON.parse(`{${this.summaries.textAt(slot)}}`);
  }

  /** The card with its details. */
  wholeAt(slot) {
    const card = `{${this.summaries.textAt(slot)}${this.schedules.textAt(this.table.timetableIds[slot])}`;
    return { ...JSON.parse(card), ...unpackDetails(JSON.parse(this.details.textAt(slot))) };
  }
}
