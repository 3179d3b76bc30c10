import {mixColors} from '../utils/color';

const SHARED_COLORS = {
  accent: '#FF8800',
  onAccent: '#241300',
  dangerFill: '#C62828',
  onDangerFill: '#FFFFFF',
  onHighlight: '#111827',
  coverLabel: '#FFFDF6',
  onCoverLabel: '#111827',
  onSnackbar: '#F9FAFB',
  snackbarAction: '#FFB866',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#F3F4F6',
  surfaceRaised: '#FFFFFF',
  pageBackground: '#FFFDF6',
  text: '#111827',
  textSecondary: '#5A6372',
  border: '#E5E7EB',
  accentText: '#A84F00',
  accentSurface: '#FFF1DF',
  danger: '#C62828',
  dangerSurface: '#FDECEC',
  success: '#1B7A48',
  highlight: '#FFE98A',
  hiddenPassage: '#FFD4A3',
  snackbar: '#1D2530',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#1D2530',
  surface: '#27303D',
  surfaceRaised: '#323D4D',
  pageBackground: '#27303D',
  text: '#E5E7EB',
  textSecondary: '#A3ADBB',
  border: '#374151',
  accentText: '#FFA53D',
  accentSurface: '#3D3327',
  danger: '#FF8A80',
  dangerSurface: '#432C31',
  success: '#6EE7B7',
  highlight: '#F2D974',
  hiddenPassage: '#7A5425',
  snackbar: '#3E4A5C',
};

export const BOOK_COLORS = [
  {name: 'Orange', hex: '#E07B1A'},
  {name: 'Red', hex: '#D1495B'},
  {name: 'Pink', hex: '#B5519C'},
  {name: 'Purple', hex: '#7161C9'},
  {name: 'Blue', hex: '#3572C6'},
  {name: 'Teal', hex: '#1C8C9E'},
  {name: 'Green', hex: '#2F8F6B'},
  {name: 'Grey', hex: '#66707F'},
];

export function getBookRowColor(theme, bookColor) {
  return mixColors(
    theme.colors.background,
    bookColor,
    theme.isDark ? 0.17 : 0.11,
  );
}

export function getReaderBackgroundColor(theme, bookColor) {
  return theme.isDark
    ? mixColors('#151B24', bookColor, 0.07)
    : getBookRowColor(theme, bookColor);
}
