/* Makes the browser treat touches, focus and text inputs as a phone does. */

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  touch-action: pan-y;
  font-family: Roboto, sans-serif;
}

.device-screen {
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.device-screen * {
  scrollbar-width: none;
}

.device-screen :is(input, textarea) {
  outline: none;
  caret-color: #ff8800;
}

/* A multiline TextInput grows with its text. */
.device-screen textarea {
  field-sizing: content;
}

/* A page that is not visible takes no focus. */
.device-screen [aria-hidden='true'][style*='opacity: 0;'] {
  visibility: hidden;
}

/* A covered screen keeps its layout, and so its lists keep their scroll positions. */
.device-screen [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Gesture Handler disables scrolling on its views; on a phone it does not. */
.device-screen [style*='touch-action: none'] {
  touch-action: pan-x pan-y !important;
}

/* A page turns by gesture, which a sideways browser scroll would cancel. */
.device-screen [style*='perspective('],
.device-screen textarea {
  touch-action: pan-y;
}

/* A zoomable picture pans by gesture, which a browser scroll would cancel. */
.device-screen [role='img'][style*='scale('] {
  touch-action: none;
}

/*
 * react-native-web names a class by a hash of its rule: 1rnoaur is
 * `overflow-y: auto`, lltvgl is `overflow-x: auto`, 1udh08x is `overflow: hidden`.
 * 19z077z with eqz5dr is a vertical scroller that a drag has disabled.
 *
 * A scroller claims only its own axis, and is not an offset parent, so that
 * measureLayout ignores its scroll offset as it does on a phone.
 */
.device-screen div[class*='1rnoaur'],
.device-screen div[class*='19z077z'][class*='eqz5dr'] {
  position: static;
  transform: none;
  touch-action: pan-y !important;
}

.device-screen div[class*='lltvgl'] {
  touch-action: pan-x !important;
}

/* A clipped view cannot be scrolled by focusing something inside it. */
.device-screen div[class*='1udh08x'] {
  overflow: clip;
  min-width: 0;
}

/* Without an :active rule, Chromium moves a touch on a slider to a nearby button. */
.device-screen [role='slider']:active {
  cursor: grabbing;
}
