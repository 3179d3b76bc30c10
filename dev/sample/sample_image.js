const IMAGE_SIZE = 900;
const CELL_SPACING = 225;

function fillEllipse(context, color, [x, y, radiusX, radiusY, rotation = 0]) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
  context.fill();
}

/** Draws one cell about the origin. */
function drawCell(context) {
  fillEllipse(context, '#D9719F', [0, 0, 110, 98]);
  fillEllipse(context, '#F2B3CF', [0, 0, 104, 92]);
  for (let angle = 0.4; angle < 6; angle += 0.8) {
    const center = [Math.cos(angle) * 76, Math.sin(angle) * 66];
    fillEllipse(context, '#C8568A', [...center, 13, 6, angle * 2]);
  }
  fillEllipse(context, '#7161C9', [10, -4, 38, 34]);
  fillEllipse(context, '#43349A', [18, -10, 11, 10]);
}

/** Resolves with a PNG Blob of stained cells on a microscope slide. */
export function createSampleImage() {
  const canvas = new OffscreenCanvas(IMAGE_SIZE, IMAGE_SIZE);
  const context = canvas.getContext('2d');
  context.fillStyle = '#FCE8F0';
  context.fillRect(0, 0, IMAGE_SIZE, IMAGE_SIZE);
  for (let row = 0; row <= 5; row++) {
    for (let column = 0; column <= 4; column++) {
      context.resetTransform();
      context.translate(
        (column + (row % 2) / 2) * CELL_SPACING,
        row * CELL_SPACING * 0.87,
      );
      context.rotate(row * 2.3 + column * 1.7);
      drawCell(context);
    }
  }
  return canvas.convertToBlob();
}
