import colours from './colours.json';

export const CATEGORY_LOOKS = {
  family: { colour: '#0369a1', icon: 'happy' },
  market: { colour: '#a16207', icon: 'basket' },
  event: { colour: '#7e22ce', icon: 'ticket' },
  outdoor: { colour: '#15803d', icon: 'leaf' },
  food: { colour: '#c2410c', icon: 'restaurant' },
  culture: { colour: '#be185d', icon: 'color-palette' },
  nightlife: { colour: '#3730a3', icon: 'moon' },
};

const HIDDEN_GEMS_LOOK = { colour: colours.fixed.brand, icon: 'diamond' };

/** Hidden gems stand among the categories without being one. */
export const lookOf = (category) => CATEGORY_LOOKS[category] ?? HIDDEN_GEMS_LOOK;
