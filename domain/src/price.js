/** The most that the lowest price may be in each paid budget. */
export const BUDGET_CEILINGS_CENTS = { R: 15_000, RR: 40_000 };

/** "R1 250" or "R99,50". */
export function formatRand(cents) {
  const rand = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, ' ');
  const rest = cents % 100;
  return rest ? `R${rand},${String(rest).padStart(2, '0')}` : `R${rand}`;
}

export function priceLine({ budget, priceMinCents: min, priceMaxCents: max }) {
  if (budget === 'free') return 'Free';
  if (!min && !max) return 'Price not listed';
  if (min == null) return `Up to ${formatRand(max)}`;
  if (max == null) return `From ${formatRand(min)}`;
  return min === max ? formatRand(min) : `${formatRand(min)}–${formatRand(max)}`;
}

/** The budget that the guide gives these prices, by the lowest; null without a price. */
export function budgetForPrice({ priceMinCents: min, priceMaxCents: max }) {
  const lowest = min ?? max;
  if (lowest == null) return null;
  if (!min && !max) return 'free';
  if (lowest <= BUDGET_CEILINGS_CENTS.R) return 'R';
  return lowest <= BUDGET_CEILINGS_CENTS.RR ? 'RR' : 'RRR';
}
