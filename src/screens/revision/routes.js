import {PAGER_ROUTE_OPTIONS} from '../stacks/route_options';
import RevisionScreen from './Revision';
import RevisionQueueScreen from './RevisionQueue';

export const REVISION_ROUTES = [
  {name: 'RevisionQueue', getComponent: () => RevisionQueueScreen},
  {
    name: 'Revision',
    getComponent: () => RevisionScreen,
    options: PAGER_ROUTE_OPTIONS,
  },
];
