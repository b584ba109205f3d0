import { spacing } from '@/constants/layout';

import { TILE_HEIGHT } from './bracketMetrics';

const MIN_SCALE = 0.45;
const MAX_SCALE = 2;

const MARGIN = spacing.lg;

export interface Size {
  width: number;
  height: number;
}

/** A content point p is drawn at p * scale + (x, y). */
export interface Transform {
  x: number;
  y: number;
  scale: number;
}

export interface ViewportGeometry {
  viewport: Size;
  content: Size;
}

function clampToRange(value: number, [min, max]: [number, number]): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Content smaller than the viewport is centered horizontally and stays at the top. */
export function getOffsetRanges(
  { viewport, content }: ViewportGeometry,
  scale: number,
): Record<'x' | 'y', [number, number]> {
  'worklet';
  const freeWidth = viewport.width - content.width * scale;
  const freeHeight = viewport.height - content.height * scale;
  return {
    x: [Math.min(freeWidth - MARGIN, freeWidth / 2), Math.max(MARGIN, freeWidth / 2)],
    y: [Math.min(freeHeight - MARGIN, MARGIN), MARGIN],
  };
}

export function constrainTransform(
  geometry: ViewportGeometry,
  { x, y, scale }: Transform,
): Transform {
  'worklet';
  const ranges = getOffsetRanges(geometry, scale);
  return { x: clampToRange(x, ranges.x), y: clampToRange(y, ranges.y), scale };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` in position. */
export function zoomTransform(
  transform: Transform,
  factor: number,
  focalPoint: { x: number; y: number },
): Transform {
  'worklet';
  const scale = clampToRange(transform.scale * factor, [MIN_SCALE, MAX_SCALE]);
  const ratio = scale / transform.scale;
  return {
    x: focalPoint.x - (focalPoint.x - transform.x) * ratio,
    y: focalPoint.y - (focalPoint.y - transform.y) * ratio,
    scale,
  };
}

/** Puts `point` at the middle of the right margin, so that the previous round shows beside it. */
export function getFocusTransform(
  geometry: ViewportGeometry,
  point: { x: number; y: number },
  requestedScale: number,
): Transform {
  const scale = clampToRange(requestedScale, [1, MAX_SCALE]);
  const { width, height } = geometry.viewport;
  return constrainTransform(geometry, {
    x: width - MARGIN - point.x * scale,
    y: height / 2 - point.y * scale,
    scale,
  });
}

export function getFitScale({ viewport, content }: ViewportGeometry): number {
  return Math.min(
    (viewport.width - 2 * MARGIN) / content.width,
    (viewport.height - 2 * MARGIN) / content.height,
    1,
  );
}

/** Returns the first and last tile to mount, with one spare tile on each side. */
export function getTileRange(viewport: Size, y: number, scale: number): [number, number] {
  'worklet';
  const tileSize = TILE_HEIGHT * scale;
  return [Math.floor(-y / tileSize) - 1, Math.floor((viewport.height - y) / tileSize) + 1];
}
