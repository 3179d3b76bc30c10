import fc from 'fast-check';
import {createJsonSplitter} from '../../src/backup/json_splitter';

function parseInChunks(text, chunkLength) {
  const splitter = createJsonSplitter();
  const batches = [];
  for (let start = 0; start < text.length; start += chunkLength) {
    batches.push(
      ...splitter.writeChunk(text.slice(start, start + chunkLength)),
    );
  }
  const root = splitter.parseOutline();
  batches.forEach(({key, elements}) => root[key].push(...elements));
  return root;
}

test('any object in chunks of any length parses as JSON.parse does', () => {
  const stringUnit = fc.constantFrom(...'a"\\{}[],: \n🧬');
  const value = fc.jsonValue({stringUnit, maxDepth: 3});
  const root = fc.dictionary(
    fc.string({unit: stringUnit}),
    fc.oneof(fc.array(value), value),
  );

  fc.assert(
    fc.property(
      root,
      fc.nat(2),
      fc.integer({min: 1, max: 80}),
      (object, indentWidth, chunkLength) => {
        const text = JSON.stringify(object, null, indentWidth);

        expect(parseInChunks(text, chunkLength)).toEqual(JSON.parse(text));
      },
    ),
    {seed: 20270108, numRuns: 500},
  );
});

test('complete elements are returned before their array ends', () => {
  const batches = createJsonSplitter().writeChunk('{"a":[{"b":1},{"b":2},{"b"');

  expect(batches).toEqual([{key: 'a', elements: [{b: 1}, {b: 2}]}]);
});

describe.each([1, 100])('in chunks of %s', chunkLength => {
  test.each([
    '{"a":[1,2',
    '{"a":[1,2]',
    '{"a":[1,2}}',
    '{"a":[{"b":1]]}',
    '{"a":[1 2]}',
    '{"a":["b]}',
    '{"a":["\\x"]}',
    '{"a"[1]}',
    '{"a":[1]}}',
    '{"a":[1]}{"a":[2]}',
  ])('%s is a SyntaxError', text => {
    expect(() => parseInChunks(text, chunkLength)).toThrow(SyntaxError);
  });
});
