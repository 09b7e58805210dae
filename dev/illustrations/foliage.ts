import type {SeededRandom} from '../SeededRandom';
import {
  mapFractions,
  renderCurve,
  sampleCurve,
  formatSvg,
  type Point,
  type QuadraticCurve,
} from './svg';

// The origin is the centre of the soil surface, and negative y is up.

export const GROWTH_HABITS = [
  'palm',
  'broadLeaf',
  'swordLeaf',
  'trailing',
  'tree',
] as const;
export type GrowthHabit = (typeof GROWTH_HABITS)[number];

/** Shades from the rearmost layer to the foremost. */
const PALETTES = [
  ['#1c4a35', '#2a6444', '#3c8052', '#5c9e62'],
  ['#25502b', '#386d35', '#528c41', '#79ac55'],
  ['#17423b', '#235c4c', '#35795f', '#559a77'],
] as const;
type Palette = (typeof PALETTES)[number];

const VEIN_COLOR = '#e4f2c8';
const BARK_COLOR = '#7d5f43';

/** The right half of each outline, from the base at 0,0 to the tip at 0,-100. */
const LEAF_HALVES = {
  lance: 'M0 0C11 -22 10 -64 0 -100Z',
  sword: 'M0 0H4C10 -36 9 -72 0 -100Z',
  oval: 'M0 0C30 -8 40 -66 0 -100Z',
  heart: 'M0 -6C16 10 44 0 42 -32C40 -62 14 -80 0 -100Z',
};

interface Leaf extends Point {
  shape: keyof typeof LEAF_HALVES;
  angle: number;
  length: number;
  color: string;
  /** Markup in the coordinates of LEAF_HALVES. */
  detail?: string;
}

const MIDRIB = formatSvg`<path d="M0 -4V-88" stroke="${VEIN_COLOR}" stroke-opacity=".45" stroke-width="1.6" stroke-linecap="round"/>`;
const VEINS = formatSvg`${MIDRIB}<path d="${mapFractions(4, fraction => {
  const y = -16 - fraction * 48;
  const x = 31 - fraction * 21;
  return formatSvg`M${-x} ${y - 14}Q${-x / 2} ${y - 2} 0 ${y}Q${x / 2} ${y - 2} ${x} ${y - 14}`;
})}" fill="none" stroke="${VEIN_COLOR}" stroke-opacity=".3" stroke-linecap="round"/>`;
const BANDS = formatSvg`<path d="${mapFractions(
  9,
  fraction => formatSvg`M-4 ${-14 - fraction * 60}l2 -1.2l2 1.2l2 -1.2l2 1.2`,
)}" fill="none" stroke="${VEIN_COLOR}" stroke-opacity=".25" stroke-width="1.6"/><path d="M4 0C10 -36 9 -72 0 -100C-9 -72 -10 -36 -4 0" fill="none" stroke="#d5d071" stroke-width=".9"/>`;

function renderLeaf({shape, x, y, angle, length, color, detail}: Leaf): string {
  const half = LEAF_HALVES[shape];
  return formatSvg`<g transform="translate(${x} ${y}) rotate(${angle}) scale(${length / 100})"><g fill="${color}" stroke="${color}" stroke-width=".5"><path d="${half}"/><path d="${half}" transform="scale(-1 1)"/></g><path d="${half}" opacity=".1"/>${detail ?? ''}</g>`;
}

/** A stem that leaves the soil upright and arches towards `angle` degrees from the vertical. */
function createStem(angle: number, length: number): QuadraticCurve {
  const radians = (angle * Math.PI) / 180;
  const end = {x: Math.sin(radians) * length, y: -Math.cos(radians) * length};
  return [{x: end.x * 0.1, y: 8}, {x: end.x * 0.22, y: -length * 0.72}, end];
}

interface Foliage {
  behindPot: string;
  overPot?: string;
}

function renderPalm(random: SeededRandom, palette: Palette): Foliage {
  const layers = palette.map((color, depth) =>
    mapFractions(depth < 2 ? 3 + depth : 2, fraction => {
      const spread = [24, 44, 62, 17][depth]!;
      const stem = createStem(
        (fraction * 2 - 1) * spread + random.nextFloat(-7, 7),
        [410, 335, 245, 250][depth]! * random.nextFloat(0.9, 1.04),
      );
      const leaflets = mapFractions(14, position => {
        const point = sampleCurve(stem, 0.34 + position * 0.66);
        const length = 48 + 44 * Math.sin((0.2 + position * 0.75) * Math.PI);
        return [-1, 1].map(side =>
          renderLeaf({
            ...point,
            shape: 'lance',
            angle:
              point.angle +
              side * (58 - position * 42 + random.nextFloat(0, 6)),
            length,
            color,
          }),
        );
      });
      return formatSvg`${renderCurve(stem, color, 4.5)}${leaflets.flat()}`;
    }),
  );
  return {behindPot: layers.flat().join('')};
}

function renderBroadLeaf(random: SeededRandom, palette: Palette): Foliage {
  const layers = palette.map((color, depth) =>
    mapFractions(depth % 2 === 0 ? 3 : 2, fraction => {
      const spread = [27, 14, 54, 30][depth]!;
      const stem = createStem(
        (fraction * 2 - 1) * spread + random.nextFloat(-8, 8),
        [290, 215, 165, 85][depth]! * random.nextFloat(0.88, 1.08),
      );
      const leaf = renderLeaf({
        ...sampleCurve(stem, 0.94),
        shape: 'heart',
        length: random.nextFloat(165, 195) - depth * 14,
        color,
        detail: VEINS,
      });
      return {stem: renderCurve(stem, palette[2], 6), leaf};
    }),
  );
  const parts = layers.flat();
  return {
    behindPot: formatSvg`${parts.map(({stem}) => stem)}${parts.map(({leaf}) => leaf)}`,
  };
}

function renderSwordLeaf(random: SeededRandom, palette: Palette): Foliage {
  const layers = palette.map((color, depth) =>
    mapFractions(depth % 2 === 0 ? 3 : 4, fraction => {
      const offset = fraction * 2 - 1;
      return renderLeaf({
        shape: 'sword',
        x: offset * (28 + depth * 6),
        y: 24,
        angle: offset * (9 + depth * 5) + random.nextFloat(-4, 4),
        length: (460 - depth * 76) * random.nextFloat(0.84, 1.06),
        color,
        detail: BANDS,
      });
    }),
  );
  return {behindPot: layers.flat().join('')};
}

function renderTrailing(random: SeededRandom, palette: Palette): Foliage {
  const renderHeart = (
    point: Point,
    angle: number,
    length: number,
    color: string,
  ): string =>
    renderLeaf({...point, shape: 'heart', angle, length, color, detail: VEINS});
  const mound = palette.map((color, depth) =>
    mapFractions(9 - depth, fraction => {
      const stem = createStem(
        (fraction * 2 - 1) * 70 + random.nextFloat(-8, 8),
        (190 - depth * 48) * random.nextFloat(0.85, 1.15),
      );
      const tip = sampleCurve(stem, 0.94);
      return formatSvg`${renderCurve(stem, palette[1], 3)}${renderHeart(tip, tip.angle, random.nextFloat(74, 96), color)}`;
    }),
  );
  const vines = [-1, 1, -0.55, 0.5].map(offset => {
    const vine: QuadraticCurve = [
      {x: offset * 55, y: -22},
      {x: offset * 170, y: -30},
      {x: offset * random.nextFloat(150, 190), y: random.nextFloat(130, 270)},
    ];
    const leaves = mapFractions(8, (fraction, index) =>
      renderHeart(
        sampleCurve(vine, 0.12 + fraction ** 0.75 * 0.88),
        180 + (index % 2 === 0 ? 1 : -1) * random.nextFloat(28, 60),
        68 - fraction * 24,
        random.pickItem(palette.slice(1)),
      ),
    );
    return formatSvg`${renderCurve(vine, palette[1], 3)}${leaves}`;
  });
  return {behindPot: mound.flat().join(''), overPot: vines.join('')};
}

function renderTree(random: SeededRandom, palette: Palette): Foliage {
  const fork = {x: random.nextFloat(-14, 14), y: -150};
  const trunk = renderCurve(
    [{x: 0, y: 8}, {x: -fork.x * 1.5, y: -70}, fork],
    BARK_COLOR,
    15,
  );
  const branches = [-105, -35, 40, 110].map(x =>
    renderCurve([fork, {x: x / 4, y: -210}, {x, y: -280}], BARK_COLOR, 7),
  );
  const crown = palette.map((color, depth) =>
    mapFractions(21 - depth * 5, fraction => {
      const angle = (fraction * 2 - 1) * 150 + random.nextFloat(-10, 10);
      const radians = (angle * Math.PI) / 180;
      const radius = (140 - depth * 48) * random.nextFloat(0.6, 1.15);
      return renderLeaf({
        shape: 'oval',
        x: fork.x + Math.sin(radians) * radius,
        y: -275 - Math.cos(radians) * radius * 0.8,
        angle: angle * 0.85 + random.nextFloat(-24, 24),
        length: random.nextFloat(72, 98),
        color,
        detail: MIDRIB,
      });
    }),
  );
  return {behindPot: formatSvg`${trunk}${branches}${crown.flat()}`};
}

const RENDERERS: Record<
  GrowthHabit,
  (random: SeededRandom, palette: Palette) => Foliage
> = {
  palm: renderPalm,
  broadLeaf: renderBroadLeaf,
  swordLeaf: renderSwordLeaf,
  trailing: renderTrailing,
  tree: renderTree,
};

export function renderFoliage(
  growthHabit: GrowthHabit,
  random: SeededRandom,
): Foliage {
  return RENDERERS[growthHabit](random, random.pickItem(PALETTES));
}
