/** The editor's form holds what was typed. These turn an experience into one, and back. */
import {
  clockOf,
  dayOf,
  formatRand,
  isoDay,
  parseDegrees,
  parseRand,
  toSpan,
} from '@local-experiences/domain';
import {
  draftSchema,
  fieldErrors,
  publishingProblems,
  withDefaults,
} from '@local-experiences/domain/schemas';

const TEXT_FIELDS = ['title', 'description', 'address', 'town', 'phone', 'website'];
const NUMBER_READERS = {
  priceMinCents: parseRand,
  priceMaxCents: parseRand,
  lat: parseDegrees,
  lng: parseDegrees,
};

const dayAndTime = (instant) => ({ day: isoDay(dayOf(instant)), time: clockOf(instant) });
const toInstantText = ({ day, time }) => `${day}T${tidyTime(time)}:00+02:00`;
const toRandText = (cents) => (cents == null ? '' : formatRand(cents).slice(1));

/** "9", "930" and "9h30" as "09:00" and "09:30". Other text is left for the rules to refuse. */
export function tidyTime(text) {
  const [, hour, minutes = '00'] = /^(\d\d??)[:h.,]?(\d\d)?$/.exec(text.trim()) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minutes}`.replace('24:00', '00:00') : text;
}

export function toForm(experience = {}) {
  const {
    category,
    budget,
    province,
    isHiddenGem = false,
    tags = [],
    hours = [],
    repeats = [],
    occurrences = [],
    photos = [],
  } = experience;
  return {
    ...Object.fromEntries(
      [...TEXT_FIELDS, 'lat', 'lng'].map((name) => [name, String(experience[name] ?? '')]),
    ),
    ...{ category, budget, province, isHiddenGem, tags, hours, repeats, photos },
    priceMinCents: toRandText(experience.priceMinCents),
    priceMaxCents: toRandText(experience.priceMaxCents),
    occurrences: occurrences
      .map(toSpan)
      .map(({ start, end }) => ({ start: dayAndTime(start), end: dayAndTime(end) })),
    removedPhotos: [],
  };
}

/** `{fields, problems}`, by the server's rules. With `isPublic`, as for publishing. */
export function readForm(form, isPublic) {
  const problems = {};
  const withTidyTimes = (row) => ({
    ...row,
    opens: tidyTime(row.opens),
    closes: tidyTime(row.closes),
  });
  const values = {
    ...form,
    hours: form.hours.map(withTidyTimes),
    repeats: form.repeats.map(withTidyTimes),
    occurrences: form.occurrences.map(({ start, end }) => ({
      startsAt: toInstantText(start),
      endsAt: toInstantText(end),
    })),
  };
  for (const [name, read] of Object.entries(NUMBER_READERS)) {
    try {
      values[name] = form[name].trim() ? read(form[name].trim()) : null;
    } catch ({ message }) {
      problems[name] = message;
    }
  }
  const { data, error } = draftSchema.safeParse(values);
  if (error) return { problems: { ...fieldErrors(error), ...problems } };
  const fields = withDefaults(data);
  return { fields, problems: isPublic ? publishingProblems(fields) : {} };
}
