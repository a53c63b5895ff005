/** On a wide window, the app sits in a centred column. */
export const COLUMN_WIDTH = 560;
