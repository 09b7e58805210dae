import simplify from 'simplify-js';
import {SIGNATURE_VIEW_BOX} from '../documents';
import {LIMITS} from '../limits';

/** In view box units. The first is invisible; the others apply only when the path would pass its limit. */
const SIMPLIFICATION_TOLERANCES = [0.25, 0.5, 1, 2, 4, 8];

export const SIGNATURE_INK_WIDTH = 4;

/** A position in SIGNATURE_VIEW_BOX. */
export interface StrokePoint {
  x: number;
  y: number;
}

export type Stroke = readonly StrokePoint[];

function clampPoint({x, y}: StrokePoint): StrokePoint {
  return {
    x: Math.min(Math.max(x, 0), SIGNATURE_VIEW_BOX.width),
    y: Math.min(Math.max(y, 0), SIGNATURE_VIEW_BOX.height),
  };
}

/** True when the pointer moved less than the width of the ink. */
export function isDot(stroke: Stroke): boolean {
  const [start = {x: 0, y: 0}] = stroke;
  return stroke.every(
    ({x, y}) => Math.hypot(x - start.x, y - start.y) <= SIGNATURE_INK_WIDTH,
  );
}

/** One iteration of Chaikin's algorithm; the end points stay. */
function smoothStroke(stroke: Stroke): Stroke {
  return stroke.flatMap((point, index) => {
    const previous = stroke[index - 1];
    const next = stroke[index + 1];
    return previous && next
      ? [previous, next].map(({x, y}) => ({
          x: point.x * 0.75 + x * 0.25,
          y: point.y * 0.75 + y * 0.25,
        }))
      : point;
  });
}

/** Returns M and L commands. A single point becomes a zero-length line, which round caps render as a dot. */
export function formatStroke(stroke: Stroke): string {
  const points = stroke.length === 1 ? [...stroke, ...stroke] : stroke;
  return points
    .map(
      ({x, y}, index) =>
        `${index === 0 ? 'M' : 'L'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`,
    )
    .join('');
}

/** Parses a path that appendStroke returned. */
export function parseStrokes(svgPath: string): Stroke[] {
  return svgPath
    .split('M')
    .slice(1)
    .map(subpath =>
      subpath.split('L').map(coordinates => {
        const [x = 0, y = 0] = coordinates.split(' ').map(Number);
        return {x, y};
      }),
    );
}

/**
 * Adds the sampled points of one stroke to `svgPath`, simplifying all strokes as far as
 * LIMITS.signaturePathLength requires. Returns `svgPath` when no legible simplification fits.
 */
export function appendStroke(svgPath: string, samples: Stroke): string {
  const newStroke = smoothStroke(smoothStroke(samples.map(clampPoint)));
  const strokes = [...parseStrokes(svgPath), newStroke];
  for (const tolerance of SIMPLIFICATION_TOLERANCES) {
    const candidatePath = strokes
      .map(stroke => formatStroke(simplify([...stroke], tolerance)))
      .join('');
    if (candidatePath.length <= LIMITS.signaturePathLength) {
      return candidatePath;
    }
  }
  return svgPath;
}
