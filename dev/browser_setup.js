// React Native has setImmediate. Without it, mobx-state-tree settles each flow with a timer.
import 'setimmediate';
import {BackHandler} from 'react-native';

// react-native-web's BackHandler only logs an error. Here Escape is Android's
// back button: the newest listener runs first, until one handles the press.
const backListeners = new Set();

BackHandler.addEventListener = (eventName, listener) => {
  backListeners.add(listener);
  return {remove: () => backListeners.delete(listener)};
};

window.addEventListener(
  'keydown',
  event => {
    if (event.key === 'Escape' && !document.querySelector(':popover-open')) {
      [...backListeners].reverse().some(listener => listener());
    }
  },
  {capture: true},
);

// A long press starts a drag, not the browser's menu.
window.addEventListener('contextmenu', event => {
  if (
    event.pointerType === 'touch' &&
    !event.target.closest('input, textarea')
  ) {
    event.preventDefault();
  }
});

// A swipe cancels a press on a phone, whereas a mouse drag ends with a click.
const MAX_CLICK_DISTANCE = 14;
let pressOrigin = {x: 0, y: 0};

window.addEventListener(
  'mousedown',
  ({x, y}) => {
    pressOrigin = {x, y};
  },
  {capture: true},
);

window.addEventListener(
  'click',
  event => {
    const isPointerClick = event.detail > 0;
    const distance = Math.hypot(
      event.x - pressOrigin.x,
      event.y - pressOrigin.y,
    );
    if (isPointerClick && distance > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  },
  {capture: true},
);

// On a phone, a press on a control leaves the focus in a text input of the same list.
window.addEventListener('mousedown', event => {
  const control = event.target.closest('button, [role=checkbox]');
  if (control?.closest('[role=group]')?.querySelector('textarea:focus')) {
    event.preventDefault();
  }
});

// The slider's web build caches its position at layout, when the pager may have
// moved its page aside, and measures again only after a resize event.
document.addEventListener(
  'pointerdown',
  event => {
    if (event.target.closest('[role=slider]')) {
      window.dispatchEvent(new Event('resize'));
    }
  },
  {capture: true},
);
