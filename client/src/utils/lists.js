export const withoutAt = (list, index) => list.filter((entry, at) => at !== index);

export const changedAt = (list, index, change) =>
  list.map((entry, at) => (at === index ? { ...entry, ...change } : entry));

export function moved(list, from, to) {
  const others = withoutAt(list, from);
  return [...others.slice(0, to), list[from], ...others.slice(to)];
}
