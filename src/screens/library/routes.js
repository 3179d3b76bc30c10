import {SHEET_ROUTE_OPTIONS} from '../stacks/route_options';
import BookEditorScreen from './BookEditor';
import CategoryEditorScreen from './CategoryEditor';
import LibraryScreen from './Library';

export const LIBRARY_ROUTES = [
  {name: 'Library', getComponent: () => LibraryScreen},
  {
    name: 'CategoryEditor',
    getComponent: () => CategoryEditorScreen,
    options: SHEET_ROUTE_OPTIONS,
  },
  {
    name: 'BookEditor',
    getComponent: () => BookEditorScreen,
    options: SHEET_ROUTE_OPTIONS,
  },
];
