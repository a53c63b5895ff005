import {
  BUDGET_LABELS,
  CATEGORY_LABELS,
  TAG_LABELS,
  calendarParts,
  parseDay,
} from '@local-experiences/domain';

export const LIST_LABELS = { category: CATEGORY_LABELS, budget: BUDGET_LABELS, tag: TAG_LABELS };
export const DATE_LABELS = { today: 'Today', weekend: 'This weekend' };

export const ANY_DATE = { date: null, from: null, to: null };

const FILTER_NAMES = {
  from: 'the dates',
  category: 'the category',
  budget: 'the budget',
  tag: 'one tag',
  date: 'the date',
  openNow: '"Open now"',
  hiddenGem: '"Hidden gems"',
  radiusKm: 'the distance',
};

export const isOn = (filters, field, value) =>
  field in LIST_LABELS ? Boolean(filters[field]?.includes(value)) : filters[field] === value;

export function toggled(filters, field, value) {
  const wasOn = isOn(filters, field, value);
  if (field in ANY_DATE) {
    const chosen = field === 'date' ? { date: value } : { from: value, to: value };
    return { ...filters, ...ANY_DATE, ...(!wasOn && chosen) };
  }
  if (!(field in LIST_LABELS)) return { ...filters, [field]: wasOn ? null : value };
  const others = (filters[field] ?? []).filter((other) => other !== value);
  return { ...filters, [field]: wasOn ? others : [...others, value] };
}

export function dayLabel(isoDay) {
  const { day, month } = calendarParts(parseDay(isoDay));
  return `${day} ${month}`;
}

/** The filters that are on, as `[field, value, label]`. */
export const activeOptions = (filters) =>
  [
    ...Object.entries(LIST_LABELS).flatMap(([field, labels]) =>
      (filters[field] ?? []).map((value) => [field, value, labels[value]]),
    ),
    ['date', filters.date, DATE_LABELS[filters.date]],
    [
      'from',
      filters.from,
      filters.from && [...new Set([filters.from, filters.to])].map(dayLabel).join(' – '),
    ],
    ['openNow', filters.openNow, 'Open now'],
    ['hiddenGem', filters.hiddenGem, 'Hidden gems'],
    ['radiusKm', filters.radiusKm, `Within ${filters.radiusKm} km`],
  ].filter(([, value]) => value);

export const describeSuggestion = ({ change, total }) =>
  change.radiusKm
    ? `${total} within ${change.radiusKm} km`
    : `${total} without ${FILTER_NAMES[Object.keys(change)[0]]}`;
