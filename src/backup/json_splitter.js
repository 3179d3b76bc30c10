const ROOT_DEPTH = 1;
const ELEMENT_DEPTH = 2;

function isEscaped(text, index) {
  let backslashCount = 0;
  while (text[index - backslashCount - 1] === '\\') {
    backslashCount++;
  }
  return backslashCount % 2 === 1;
}

/** Returns -1 when the string that opens at `openingIndex` continues past `text`. */
function findClosingQuote(text, openingIndex) {
  let index = text.indexOf('"', openingIndex + 1);
  while (index !== -1 && isEscaped(text, index)) {
    index = text.indexOf('"', index + 1);
  }
  return index;
}

/**
 * Parses a JSON object of large arrays from chunks, and holds only the
 * unfinished element between them. It only finds the boundaries of elements:
 * JSON.parse does the parsing, and throws SyntaxError for malformed text.
 * docs/backup_format.md compares it with the streaming JSON libraries.
 */
export function createJsonSplitter() {
  // The text consumed so far, without the elements of the root object's arrays.
  let outline = '';
  let buffer = '';
  let scanIndex = 0;
  let depth = 0;
  let lastRootString = '""';
  let arrayKey = null;

  return {
    /** Returns `{key, elements}` for each run of elements that `chunk` completes. */
    writeChunk(chunk) {
      const text = buffer + chunk;
      const tokenPattern = /["{}[\],]/g;
      const batches = [];
      let startIndex = 0;
      let separatorIndex = -1;

      function addBatch(endIndex) {
        const elements = JSON.parse(`[${text.slice(startIndex, endIndex)}]`);
        batches.push({key: arrayKey, elements});
      }

      tokenPattern.lastIndex = scanIndex;
      while (tokenPattern.test(text)) {
        const index = tokenPattern.lastIndex - 1;
        const token = text[index];
        if (token === '"') {
          const closingIndex = findClosingQuote(text, index);
          if (closingIndex === -1) {
            break;
          }
          if (depth === ROOT_DEPTH) {
            lastRootString = text.slice(index, closingIndex + 1);
          }
          tokenPattern.lastIndex = closingIndex + 1;
        } else if (token === ',') {
          if (depth === ELEMENT_DEPTH) {
            separatorIndex = index;
          }
        } else if (token === '[' || token === '{') {
          if (token === '[' && depth === ROOT_DEPTH) {
            arrayKey = JSON.parse(lastRootString);
            outline += text.slice(startIndex, index + 1);
            startIndex = index + 1;
          }
          depth++;
        } else {
          depth--;
          if (arrayKey !== null && depth === ROOT_DEPTH) {
            addBatch(index);
            arrayKey = null;
            startIndex = index;
          }
        }
        scanIndex = tokenPattern.lastIndex;
      }

      if (arrayKey !== null && separatorIndex > startIndex) {
        addBatch(separatorIndex);
        startIndex = separatorIndex + 1;
      }
      buffer = text.slice(startIndex);
      scanIndex -= startIndex;
      return batches;
    },

    /** Call after the last chunk. Returns the root object, with each of its arrays empty. */
    parseOutline() {
      return JSON.parse(outline + buffer);
    },
  };
}
