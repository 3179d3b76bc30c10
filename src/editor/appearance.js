import {NOTE_TYPOGRAPHY} from '../theme/typography';

/** Sets the custom properties that editor.css reads. */
export function applyAppearance({colors, bookColor, textScale, isDark}) {
  const {padding, paragraphs, ...scaledLengths} = NOTE_TYPOGRAPHY;
  const {style} = document.documentElement;

  for (const [name, color] of Object.entries({...colors, bookColor})) {
    style.setProperty(`--${name}`, color);
  }
  for (const [side, length] of Object.entries(padding)) {
    style.setProperty(`--padding-${side}`, `${length}px`);
  }
  for (const [name, length] of Object.entries(scaledLengths)) {
    style.setProperty(`--${name}`, `${length * textScale}px`);
  }
  for (const [tag, {fontWeight, fontSize, lineHeight}] of Object.entries(
    paragraphs,
  )) {
    style.setProperty(
      `--font-${tag}`,
      `${fontWeight} ${fontSize * textScale}px/${lineHeight * textScale}px`,
    );
  }
  // iOS takes the keyboard's appearance from this.
  style.colorScheme = isDark ? 'dark' : 'light';
}
