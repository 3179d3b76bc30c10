import {PAGE_PADDING} from './metrics';

export const TEXT_VARIANTS = {
  largeTitle: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  title: {fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2},
  section: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  row: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  body: {fontSize: 17, lineHeight: 23, fontWeight: '400'},
  detail: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  detailStrong: {fontSize: 15, lineHeight: 21, fontWeight: '600'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
};

export const RIGHT_TO_LEFT_TEXT_STYLE = {
  textAlign: 'right',
  writingDirection: 'rtl',
};

/**
 * Geometry of a note in points at zoom 1. The reading view and the editor page
 * both lay text out from these values, so text stays in position when editing
 * starts. Every value except `padding` is multiplied by the text scale.
 */
export const NOTE_TYPOGRAPHY = {
  padding: {top: 8, horizontal: PAGE_PADDING, bottom: 24},
  paragraphs: {
    p: {fontSize: 17, lineHeight: 26, fontWeight: '400'},
    h1: {fontSize: 23, lineHeight: 30, fontWeight: '700'},
    h2: {fontSize: 19, lineHeight: 27, fontWeight: '700'},
    h3: {fontSize: 17, lineHeight: 26, fontWeight: '700'},
  },
  /** Space below a top-level block. Paragraphs inside one block have none. */
  blockSpacing: 10,
  /** Width of the marker column, for each list level. */
  listIndent: 26,
  /** Space between a list number and its text. */
  numberSpacing: 6,
  /** Width of a blockquote's indent, including its bar. */
  quoteIndent: 15,
  quoteBarWidth: 3,
  codeFontSize: 15,
};
