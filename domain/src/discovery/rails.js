/** Each rail's title and filters, which "See all" opens Search with. */
export const RAILS = {
  thisWeekend: { title: 'This weekend', filters: { date: 'weekend', radiusKm: 50 } },
  nearYou: { title: 'Near you', filters: { radiusKm: 10 } },
  hiddenGems: { title: 'Hidden gems', filters: { hiddenGem: true, radiusKm: 100 } },
};

export const RAIL_SIZE = 20;
