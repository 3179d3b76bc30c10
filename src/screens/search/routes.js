import SearchScreen from './Search';

export const SEARCH_ROUTES = [
  {name: 'Search', getComponent: () => SearchScreen},
];
