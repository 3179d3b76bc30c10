import {SHEET_PRESENTATION} from '../../components/sheets/sheet_route';

/** For a route that draws a Sheet, which runs its own animation over the screen below. */
export const SHEET_ROUTE_OPTIONS = {
  presentation: SHEET_PRESENTATION,
  animation: 'none',
  gestureEnabled: false,
  contentStyle: {backgroundColor: 'transparent'},
};

/** For a route with a Pager: the iOS back swipe would compete with turning a page. */
export const PAGER_ROUTE_OPTIONS = {gestureEnabled: false};
