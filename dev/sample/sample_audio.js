const SAMPLE_RATE = 8000;
const HEADER_BYTES = 44;
const NOTE_FREQUENCIES = [262, 330, 392, 523, 392, 330];
const NOTES_PER_SECOND = 2;

function writeWavHeader(view, sampleCount) {
  const writeText = (offset, text) =>
    [...text].forEach((character, index) =>
      view.setUint8(offset + index, character.charCodeAt(0)),
    );
  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTES - 8 + sampleCount, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE, true); // Bytes a second
  view.setUint16(32, 1, true); // Bytes a frame
  view.setUint16(34, 8, true); // Bits a sample
  writeText(36, 'data');
  view.setUint32(40, sampleCount, true);
}

/** Returns a WAV file of a quiet arpeggio. */
export function createSampleAudio(durationMs) {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE);
  const bytes = new Uint8Array(HEADER_BYTES + sampleCount);
  writeWavHeader(new DataView(bytes.buffer), sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const seconds = index / SAMPLE_RATE;
    const notePosition = seconds * NOTES_PER_SECOND;
    const frequency =
      NOTE_FREQUENCIES[Math.floor(notePosition) % NOTE_FREQUENCIES.length];
    const amplitude = 24 * (1 - (notePosition % 1));
    bytes[HEADER_BYTES + index] =
      128 + amplitude * Math.sin(2 * Math.PI * frequency * seconds);
  }
  return bytes;
}
