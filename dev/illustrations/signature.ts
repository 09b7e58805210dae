import {SIGNATURE_VIEW_BOX} from '@frondlet/core/documents';
import {SeededRandom} from '../SeededRandom';
import {formatSvg, type Point} from './svg';

/** Control points as x, y pairs in x-heights, with y up from the baseline. */
type Glyph = readonly number[];

const CAPITALS: readonly (readonly [letters: string, glyph: Glyph])[] = [
  [
    'AH',
    [-0.4, -0.4, 0.5, 1.4, 1.3, 4.6, 1.7, -1, 1.6, 1.3, -0.6, 1.4, 2, 0.6],
  ],
  [
    'BDPR',
    [
      0.3, -0.4, 0.5, 3.6, -0.8, 2.6, 1.4, 4, 2.4, 2.4, -0.4, 1.4, 1.3, 1.2,
      1.9, -0.3,
    ],
  ],
  ['CEGOQ', [1.3, 2.4, 2.2, 3.4, 0.9, 3.9, -0.4, 1.6, 0.2, -0.5, 1.8, 0.1]],
  [
    'FIJT',
    [-0.5, 2.4, 0.9, 4, 1.7, 3.3, 1.1, -1.9, -0.4, -1.6, 0.2, -0.2, 1.7, 0.6],
  ],
  [
    'KLZ',
    [
      -0.2, 1.9, 1.5, 2.8, 1.3, 4.2, 0.6, 2.6, 0.5, -0.3, -0.8, 0, 0.2, 0.7,
      1.9, -0.5,
    ],
  ],
  ['MNUVWY', [-0.3, -0.4, 0.7, 4.8, 1, -0.8, 1.9, 4.4, 2.2, 0.6, 2.5, -0.3]],
  [
    'SX',
    [1.7, 2.8, 1.5, 4, -0.3, 2.8, 1.9, 0.9, 0.7, -0.6, -0.7, 0.4, 1.8, 0.4],
  ],
];

const MINUSCULES: readonly (readonly [letters: string, glyph: Glyph])[] = [
  ['mnuvw', [0.3, 1.5, 0.5, -0.5, 0.9, 1.5, 1.2, -0.3]],
  ['aoc', [0.9, 1.2, 0.2, 1.1, 0.1, -0.4, 0.9, 1.1, 1.1, -0.3]],
  ['e', [0.8, 0.7, 0.5, 1.4, 0.2, 0.4, 0.8, -0.2]],
  ['bdfhklt', [0.9, 1.9, 0.6, 3.4, 0.2, 1.2, 0.7, -0.4]],
  ['gjpqyz', [0.4, 1.3, 0.7, 0.4, 0.5, -2.3, -0.3, -1.4, 0.9, 0.2]],
  ['irsx', [0.5, 1.6, 0.5, 0.3, 0.8, -0.2]],
];

function findGlyph(glyphs: typeof CAPITALS, letter: string): Glyph {
  return (glyphs.find(([letters]) => letters.includes(letter)) ??
    glyphs[0]!)[1];
}

/** Joins the letters of `word` into one stroke that flattens towards its end. */
function traceWord(
  word: string,
  startX: number,
  random: SeededRandom,
): Point[] {
  const points: Point[] = [];
  [...word].slice(0, 8).forEach((letter, letterIndex) => {
    const glyph = findGlyph(letterIndex === 0 ? CAPITALS : MINUSCULES, letter);
    const originX = points.at(-1)?.x ?? startX;
    const height = random.nextFloat(0.85, 1.15) - letterIndex * 0.05;
    for (let index = 0; index < glyph.length; index += 2) {
      points.push({
        x: originX + glyph[index]! * 1.1 + random.nextFloat(-0.07, 0.07),
        y: glyph[index + 1]! * height + random.nextFloat(-0.12, 0.12),
      });
    }
  });
  return [...points, {x: points.at(-1)!.x + 0.9, y: 0.5}];
}

function formatStroke(points: readonly Point[]): string {
  const formatPoint = ({x, y}: Point): string =>
    `${Math.round(x)} ${Math.round(y)}`;
  return points
    .map((point, index) => {
      const next = points[index + 1];
      if (index === 0 || !next) {
        return `${next ? 'M' : 'L'}${formatPoint(point)}`;
      }
      const midpoint = {x: (point.x + next.x) / 2, y: (point.y + next.y) / 2};
      return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}

/** Returns a cursive `signerName` as absolute M, L and Q commands within SIGNATURE_VIEW_BOX. */
export function createSignaturePath(signerName: string, seed: number): string {
  const random = new SeededRandom(seed);
  const strokes: Point[][] = [];
  let width = 0;
  for (const word of signerName.split(' ')) {
    const stroke = traceWord(word, width + 0.7, random);
    strokes.push(stroke);
    width = stroke.at(-1)!.x;
  }
  if (signerName.length % 2 === 0) {
    strokes.push([
      {x: width * 0.12, y: -1.5},
      {x: width * 0.5, y: random.nextFloat(-1, -0.5)},
      {x: width, y: -1},
    ]);
  }
  const scaleX = Math.min(34, random.nextFloat(440, 490) / width);
  const slant = random.nextFloat(6, 9);
  const slope = random.nextFloat(0.02, 0.1);
  const projectPoint = ({x, y}: Point): Point => {
    const offsetX = (x - width / 2) * scaleX;
    return {
      x: SIGNATURE_VIEW_BOX.width / 2 + offsetX + y * slant,
      y: 185 - y * 27 - offsetX * slope,
    };
  };
  return strokes.map(stroke => formatStroke(stroke.map(projectPoint))).join('');
}

export function renderSignatureSvg(svgPath: string): string {
  const {width, height} = SIGNATURE_VIEW_BOX;
  return formatSvg`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="#fff"/><path d="${svgPath}" fill="none" stroke="#1f2937" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}
