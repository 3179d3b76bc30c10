const {DOMParser, onWarningStopParsing} = require('@xmldom/xmldom');
const plist = require('plist');

const PNG_COLOR_TYPE_RGB = 2;

function parsePlist(buffer) {
  return plist.parse(buffer.toString());
}

function parseXml(buffer) {
  return new DOMParser({onError: onWarningStopParsing}).parseFromString(
    buffer.toString(),
    'text/xml',
  );
}

/** Returns the text without its comment lines, so that a commented-out setting is missing. */
function parseSource(buffer) {
  return buffer.toString().replace(/^\s*(#|\/\/).*$/gm, '');
}

function parsePngHeader(buffer) {
  return {
    width: buffer.readUInt32BE(16),
    isOpaque: buffer.readUInt8(25) === PNG_COLOR_TYPE_RGB,
  };
}

module.exports = {parsePlist, parsePngHeader, parseSource, parseXml};
