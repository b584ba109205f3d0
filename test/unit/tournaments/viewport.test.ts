import { expect, test } from 'vitest';

import {
  constrainTransform,
  getFocusTransform,
  zoomTransform,
} from '@/components/bracket/viewport';

const GEOMETRY = {
  viewport: { width: 400, height: 600 },
  content: { width: 1500, height: 15_000 },
};

test('zooming keeps the content under the focal point in position', () => {
  expect(zoomTransform({ x: -100, y: -300, scale: 1 }, 2, { x: 200, y: 100 })).toEqual({
    x: -400,
    y: -700,
    scale: 2,
  });
});

test('panning stops one margin past each edge of the content', () => {
  expect(constrainTransform(GEOMETRY, { x: 500, y: -20_000, scale: 1 })).toMatchObject({
    x: 16,
    y: -14_416,
  });
});

test('content narrower than the viewport is centered', () => {
  const geometry = { ...GEOMETRY, content: { width: 200, height: 100 } };
  expect(constrainTransform(geometry, { x: -50, y: -50, scale: 1 })).toMatchObject({
    x: 100,
    y: 16,
  });
});

test('the focus point lands at the middle of the right margin', () => {
  expect(getFocusTransform(GEOMETRY, { x: 1000, y: 5000 }, 1)).toEqual({
    x: -616,
    y: -4700,
    scale: 1,
  });
});
