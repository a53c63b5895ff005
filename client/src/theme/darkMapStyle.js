import colours from './colours.json';

const { land, sea, coast, muted } = colours.dark;
const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

/** Google's map in our dark colours. */
export const DARK_MAP_STYLE = [
  paint('all', 'geometry', land),
  paint('all', 'labels.text.fill', muted),
  paint('all', 'labels.text.stroke', land),
  paint('road', 'geometry', coast),
  paint('water', 'geometry', sea),
];
