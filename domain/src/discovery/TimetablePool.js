import { judgeOpenNow, judgeWindow, toTimetable } from '../time/timetable.js';

const REMEMBERED_QUESTIONS = 8;

/** Text that is equal for equal schedules. Most have only hours, and JSON would make it five times as long. */
function sourceOf({ category, hours, occurrences, repeats }) {
  const rows = hours.map(({ weekday, opens, closes }) => weekday + opens + closes).join('');
  return category || occurrences.length + repeats.length > 0
    ? JSON.stringify([rows, category, occurrences, repeats])
    : rows;
}

/** Each timetable's verdict on one question, worked out when first asked and kept while it holds. */
class Verdicts {
  constructor(pool, judge) {
    this.pool = pool;
    this.judge = judge;
    this.ranksAndExpiries = new Float64Array(Math.ceil(pool.entries.length * 1.25 + 16) * 2);
  }

  rankOf(id, now) {
    const cells = this.ranksAndExpiries;
    if (cells[id * 2 + 1] <= now) {
      const { rank, until } = this.judge(this.pool.entries[id].timetable, now);
      cells[id * 2] = rank;
      cells[id * 2 + 1] = until;
    }
    return cells[id * 2];
  }

  /** Until when the latest rank holds. */
  expiryOf(id) {
    return this.ranksAndExpiries[id * 2 + 1];
  }
}

/** The distinct timetables of a catalogue, by small id. Most places share their hours with others. */
export class TimetablePool {
  constructor() {
    this.entries = [];
    this.idsBySource = new Map();
    this.freeIds = [];
    this.verdictsByQuestion = new Map();
    this.lastAskedAt = 0;
  }

  /** Returns the id of this listing's timetable, to be released when the listing changes. */
  acquire({ category, hours = [], occurrences = [], repeats = [] }) {
    const schedule = {
      category: category === 'event' ? category : undefined,
      hours,
      occurrences,
      repeats,
    };
    const source = sourceOf(schedule);
    let id = this.idsBySource.get(source);
    if (id === undefined) {
      id = this.freeIds.pop() ?? this.entries.length;
      this.entries[id] = { source, timetable: toTimetable(schedule), users: 0 };
      this.idsBySource.set(source, id);
      this.forgetVerdictsOn(id);
    }
    this.entries[id].users++;
    return id;
  }

  release(id) {
    const entry = this.entries[id];
    if (--entry.users > 0) return;
    this.idsBySource.delete(entry.source);
    this.entries[id] = null;
    this.freeIds.push(id);
  }

  forgetVerdictsOn(id) {
    for (const [question, { ranksAndExpiries }] of this.verdictsByQuestion) {
      if (id * 2 < ranksAndExpiries.length) ranksAndExpiries[id * 2 + 1] = 0;
      else this.verdictsByQuestion.delete(question);
    }
  }

  verdictsOnWindow(window, now) {
    return this.verdictsOn(`${window.from}-${window.to}`, now, (timetable, instant) =>
      judgeWindow(timetable, window, instant),
    );
  }

  verdictsOnOpenNow(now) {
    return this.verdictsOn('open now', now, judgeOpenNow);
  }

  verdictsOn(question, now, judge) {
    const remembered = this.verdictsByQuestion;
    // A verdict holds only from when it was reached, and clocks can be set back.
    if (now < this.lastAskedAt) remembered.clear();
    this.lastAskedAt = now;

    const verdicts = remembered.get(question) ?? new Verdicts(this, judge);
    remembered.delete(question);
    remembered.set(question, verdicts);
    if (remembered.size > REMEMBERED_QUESTIONS) remembered.delete(remembered.keys().next().value);
    return verdicts;
  }
}
