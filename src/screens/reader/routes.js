import {PAGER_ROUTE_OPTIONS} from '../stacks/route_options';
import ReaderScreen from './Reader';

export const READER_ROUTES = [
  {
    name: 'Reader',
    getComponent: () => ReaderScreen,
    options: PAGER_ROUTE_OPTIONS,
  },
];
