import {
  FITTED_TRANSFORM,
  scaleImage,
  translateImage,
} from '../../src/utils/image_transform';

// The fitted image is 400 x 200.
const SIZES = {
  imageSize: {width: 2000, height: 1000},
  viewport: {width: 400, height: 800},
};
const CENTER = {x: 200, y: 400};

test('scaleImage keeps the focal point fixed', () => {
  expect(scaleImage(FITTED_TRANSFORM, 2, {x: 300, y: 400}, SIZES)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

test('scaleImage stops at the fitted, centered image', () => {
  expect(scaleImage({scale: 2, x: 150, y: 0}, 0.1, CENTER, SIZES)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

test('scaleImage stops at 5 times the fitted size', () => {
  expect(scaleImage(FITTED_TRANSFORM, 50, CENTER, SIZES).scale).toBe(5);
});

test('scaleImage enlarges a long screenshot until it fills the width', () => {
  const sizes = {...SIZES, imageSize: {width: 400, height: 8000}};

  expect(scaleImage(FITTED_TRANSFORM, 50, CENTER, sizes).scale).toBe(10);
});

test('translateImage stops at the edge of the image', () => {
  const transform = {scale: 2, x: 0, y: 0};

  expect(translateImage(transform, {x: 900, y: 0}, SIZES).x).toBe(200);
});

test('translateImage keeps an axis centered while the image fits on it', () => {
  const transform = {scale: 2, x: 0, y: 0};

  expect(translateImage(transform, {x: 0, y: 90}, SIZES).y).toBe(0);
});
