import { TextColumn } from './TextColumn.js';
import { packDetails, toSchedule, toSummary, unpackDetails } from './cards.js';

/**
 * A table's cards as JSON. A card is its summary followed by its schedule, which is kept once for
 * all that share a timetable.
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
    this.summaries.set(slot, JSON.stringify(toSummary(experience)));
    this.details.set(slot, packDetails(experience));
    const timetableId = this.table.timetableIds[slot];
    if (this.table.timetables.entries[timetableId].users === 1)
      this.schedules.set(timetableId, JSON.stringify(toSchedule(experience)));
  }

  /** Writes a card's fields, without its braces. */
  writeFields(slot, writer) {
    writer.addBytes(this.summaries.innerBytesAt(slot));
    writer.addAscii(',');
    writer.addBytes(this.schedules.innerBytesAt(this.table.timetableIds[slot]));
  }

  summaryAt(slot) {
    return JSON.parse(this.summaries.textAt(slot));
  }

  /** The card with its details. */
  wholeAt(slot) {
    return {
      ...this.summaryAt(slot),
      ...JSON.parse(this.schedules.textAt(this.table.timetableIds[slot])),
      ...unpackDetails(this.details.textAt(slot)),
    };
  }
}
