import { MAINLAND } from './mainland.generated.js';
import { NEIGHBOURS } from './neighbours.generated.js';

/** South Africa and its neighbours, each as a ring of `[lng, lat]`, for drawing. */
export const LAND_RINGS = [MAINLAND, ...NEIGHBOURS.map(({ ring }) => ring)];
