import {parsePageIndex} from '../../src/utils/page_numbers';

test.each(['12', ' 12 ', '012', '１２', '١٢', '۱۲'])(
  'parsePageIndex reads %j as index 11',
  text => {
    expect(parsePageIndex(text, 12)).toBe(11);
  },
);

test.each(['', '0', '13', '-1', '1.5', '1e1', 'a'])(
  'parsePageIndex refuses %j in a book of 12 pages',
  text => {
    expect(() => parsePageIndex(text, 12)).toThrow(
      expect.objectContaining({code: 'PAGE_NUMBER_INVALID'}),
    );
  },
);
