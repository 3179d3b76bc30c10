import {PAGER_ROUTE_OPTIONS} from '../stacks/route_options';
import PageListScreen from './PageList';
import ReaderScreen from './Reader';

export const READER_ROUTES = [
  {
    name: 'Reader',
    getComponent: () => ReaderScreen,
    options: PAGER_ROUTE_OPTIONS,
  },
  {name: 'PageList', getComponent: () => PageListScreen},
];
