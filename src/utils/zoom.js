import {clampNumber} from './numbers';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 3;
export const ZOOM_STEP = 0.25;

/** Clamps `zoom` to the allowed range and rounds it to two decimals. */
export function normalizeZoom(zoom) {
  return Math.round(clampNumber(zoom, MIN_ZOOM, MAX_ZOOM) * 100) / 100;
}
