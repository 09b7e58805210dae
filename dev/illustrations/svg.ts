export interface Point {
  x: number;
  y: number;
}

/** Template tag that rounds numbers to 2 fraction digits and concatenates arrays. */
export function formatSvg(
  fragments: TemplateStringsArray,
  ...values: (string | number | string[])[]
): string {
  return String.raw(
    {raw: fragments},
    ...values.map(value =>
      typeof value === 'number'
        ? Math.round(value * 100) / 100
        : [value].flat().join(''),
    ),
  );
}

/** Maps `count` evenly spaced fractions from 0 to 1, both included. */
export function mapFractions<Result>(
  count: number,
  mapFraction: (fraction: number, index: number) => Result,
): Result[] {
  return Array.from({length: count}, (_, index) =>
    mapFraction(index / Math.max(1, count - 1), index),
  );
}

export type QuadraticCurve = readonly [Point, Point, Point];

/** `angle` is the tangent in degrees, clockwise from straight up. */
export function sampleCurve(
  [start, control, end]: QuadraticCurve,
  fraction: number,
): Point & {angle: number} {
  const interpolatePoint = (from: Point, to: Point): Point => ({
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  });
  const first = interpolatePoint(start, control);
  const second = interpolatePoint(control, end);
  const radians = Math.atan2(second.x - first.x, first.y - second.y);
  return {...interpolatePoint(first, second), angle: (radians * 180) / Math.PI};
}

export function renderCurve(
  [start, control, end]: QuadraticCurve,
  color: string,
  width: number,
): string {
  return formatSvg`<path d="M${start.x} ${start.y}Q${control.x} ${control.y} ${end.x} ${end.y}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;
}
