// A transform is `{scale, x, y}`: the image is scaled about its center, then
// translated. Sizes are `{width, height}`. These functions run on the UI thread.

export const FITTED_TRANSFORM = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 5;

/** Returns the size at which the whole image fits `viewport`. */
function getFittedSize(imageSize, viewport) {
  'worklet';
  const ratio = Math.min(
    viewport.width / imageSize.width,
    viewport.height / imageSize.height,
  );
  return {width: imageSize.width * ratio, height: imageSize.height * ratio};
}

/** Keeps an overflowing axis free of gaps, and centers any other. */
function clampOffset(offset, imageLength, viewportLength) {
  'worklet';
  const limit = (imageLength - viewportLength) / 2;
  return limit > 0 ? Math.max(-limit, Math.min(offset, limit)) : 0;
}

export function translateImage(transform, change, {imageSize, viewport}) {
  'worklet';
  const {scale, x, y} = transform;
  const {width, height} = getFittedSize(imageSize, viewport);
  return {
    scale,
    x: clampOffset(x + change.x, width * scale, viewport.width),
    y: clampOffset(y + change.y, height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor` about `focalPoint`, in viewport coordinates. */
export function scaleImage(transform, factor, focalPoint, sizes) {
  'worklet';
  const {imageSize, viewport} = sizes;
  const {width, height} = getFittedSize(imageSize, viewport);
  // A panorama or a long screenshot can always be enlarged to fill the viewport.
  const maxScale = Math.max(
    MAX_SCALE,
    viewport.width / width,
    viewport.height / height,
  );
  const scale = Math.max(1, Math.min(transform.scale * factor, maxScale));
  const relativeScaleChange = scale / transform.scale - 1;
  const change = {
    x: (transform.x + viewport.width / 2 - focalPoint.x) * relativeScaleChange,
    y: (transform.y + viewport.height / 2 - focalPoint.y) * relativeScaleChange,
  };
  return translateImage({...transform, scale}, change, sizes);
}
