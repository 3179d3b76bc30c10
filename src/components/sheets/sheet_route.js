// 'transparentModal' would cover the recording bar on iOS.
export const SHEET_PRESENTATION = 'containedTransparentModal';

/** `navigationRef` is the navigation container's ref. */
export function isSheetRouteFocused(navigationRef) {
  return navigationRef.getCurrentOptions()?.presentation === SHEET_PRESENTATION;
}
