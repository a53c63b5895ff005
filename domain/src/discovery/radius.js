import { reachInMetres } from '../distance.js';

export const RADIUS_STEPS_KM = [10, 25, 50, 100, 200];
export const DEFAULT_RADIUS_KM = 100;

/** The smallest step that reaches this far, or null when only "anywhere" does. */
export const widerRadiusKm = (metres) =>
  RADIUS_STEPS_KM.find((step) => reachInMetres(step) >= metres) ?? null;
