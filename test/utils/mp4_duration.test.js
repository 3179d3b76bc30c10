import {readMp4Duration} from '../../src/utils/mp4_duration';

function encodeWords(...words) {
  const bytes = Buffer.alloc(words.length * 4);
  words.forEach((word, index) => bytes.writeUInt32BE(word, index * 4));
  return bytes;
}

function encodeBox(boxType, content, size = 8 + content.length) {
  return Buffer.concat([encodeWords(size), Buffer.from(boxType), content]);
}

function encodeMovie(...headerWords) {
  const fields = Buffer.concat([encodeWords(...headerWords), Buffer.alloc(80)]);
  return encodeBox('moov', encodeBox('mvhd', fields));
}

const FILE_TYPE = encodeBox('ftyp', Buffer.from('M4A isommp42'));
const AUDIO = encodeBox('mdat', Buffer.alloc(64));
const LARGE_AUDIO = encodeBox('mdat', encodeWords(0, 24, 0, 0), 1);
const UNSIZED_AUDIO = encodeBox('mdat', Buffer.alloc(64), 0);
const MOVIE = encodeMovie(0, 0, 0, 48000, 120000);
const VERSION_1_MOVIE = encodeMovie(0x01000000, 0, 0, 0, 0, 1000, 0, 7000);

test.each([
  ['an index after the audio', 2500, [FILE_TYPE, AUDIO, MOVIE]],
  ['an index before the audio', 2500, [FILE_TYPE, MOVIE, AUDIO]],
  ['a 64-bit box size', 2500, [FILE_TYPE, LARGE_AUDIO, MOVIE]],
  ['64-bit times', 7000, [FILE_TYPE, AUDIO, VERSION_1_MOVIE]],
  ['no index', null, [FILE_TYPE, AUDIO]],
  ['audio of unknown size', null, [FILE_TYPE, UNSIZED_AUDIO]],
  ['a truncated index', null, [FILE_TYPE, AUDIO, MOVIE.subarray(0, 40)]],
  ['a duration of 0', null, [FILE_TYPE, encodeMovie(0, 0, 0, 48000, 0)]],
  ['no bytes', null, []],
])(
  'a file with %s has the duration %s',
  async (description, expectedMs, boxes) => {
    const file = Buffer.concat(boxes);
    const readBytes = async (position, byteCount) =>
      file.subarray(position, position + byteCount);

    expect(await readMp4Duration(readBytes, file.length)).toBe(expectedMs);
  },
);
