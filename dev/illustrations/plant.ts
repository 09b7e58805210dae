import {SeededRandom} from '../SeededRandom';
import {GROWTH_HABITS, renderFoliage, type GrowthHabit} from './foliage';
import {renderInterior} from './interiors';
import {POT_HEIGHT, POT_STYLES, renderPot, type PotStyle} from './pots';
import {formatSvg} from './svg';

const FLOOR_Y = 730;
const STOOL_HEIGHT = 180;
const STOOL = formatSvg`<path d="M345 ${FLOOR_Y - STOOL_HEIGHT + 10}L312 ${FLOOR_Y - 4}M455 ${FLOOR_Y - STOOL_HEIGHT + 10}L488 ${FLOOR_Y - 4}M328 ${FLOOR_Y - 70}H472" stroke="#8b6844" stroke-width="14" stroke-linecap="round"/><rect x="292" y="${FLOOR_Y - STOOL_HEIGHT}" width="216" height="22" rx="9" fill="#a67f56"/>`;

export interface PlantIllustration {
  /** Determines the foliage, and each option that is absent. */
  seed: number;
  growthHabit?: GrowthHabit;
  potStyle?: PotStyle;
  /** Determines the room, so that one plant can be shown at several sites. */
  interiorSeed?: number;
  /** Width and height in pixels. */
  size?: number;
}

export function renderPlantSvg(illustration: PlantIllustration): string {
  const defaults = new SeededRandom(illustration.seed);
  const {
    seed,
    growthHabit = defaults.pickItem(GROWTH_HABITS),
    potStyle = defaults.pickItem(POT_STYLES),
    interiorSeed = defaults.nextUint32(),
    size = 800,
  } = illustration;
  const foliage = renderFoliage(growthHabit, new SeededRandom(seed + 1));
  const hasStool = growthHabit === 'trailing';
  const rimY = FLOOR_Y - POT_HEIGHT - (hasStool ? STOOL_HEIGHT : 0);
  return [
    formatSvg`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 800 800">`,
    renderInterior(new SeededRandom(interiorSeed)),
    formatSvg`<ellipse cx="416" cy="${FLOOR_Y - 2}" rx="138" ry="17" opacity=".14"/>`,
    hasStool ? STOOL : '',
    formatSvg`<g transform="translate(400 ${rimY})">`,
    foliage.behindPot,
    renderPot(potStyle),
    foliage.overPot ?? '',
    '</g></svg>',
  ].join('');
}
