import {createContext} from 'react';

/** The ref of the Pager's swipe gesture, for a list whose own gesture must not cancel it. */
export const SwipeGestureContext = createContext(null);
