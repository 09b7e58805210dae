import type {SeededRandom} from '../SeededRandom';
import {mapFractions, formatSvg} from './svg';

const COLOR_SCHEMES = [
  {wall: '#f2e9dc', accent: '#e5d2b8', floor: '#cfae86'},
  {wall: '#e3ebe6', accent: '#cbdbd1', floor: '#d9c7ab'},
  {wall: '#f5e2d8', accent: '#ebc8b6', floor: '#c9a889'},
  {wall: '#e0e8ef', accent: '#c6d5e2', floor: '#c2c4c4'},
  {wall: '#f6efd9', accent: '#eddca9', floor: '#b99672'},
  {wall: '#ecebe8', accent: '#d9d6cf', floor: '#b5b0a7'},
];

const WALL_FEATURES: readonly ((accent: string) => string)[] = [
  accent =>
    formatSvg`<path d="M170 640V300a230 230 0 0 1 460 0V640Z" fill="${accent}"/>`,
  accent =>
    formatSvg`<path d="${mapFractions(8, fraction => formatSvg`M${22 + fraction * 266} 0V640`)}" stroke="${accent}" stroke-width="24"/>`,
  () =>
    '<path d="M-10 60H250V450H-10Z" fill="#d7ebf5"/><path d="M0 450V330H52V280H112V360H160V310H215V450Z" fill="#bfd9e8"/><path d="M-10 60H250V450H-10M120 60V450M0 240H250" fill="none" stroke="#fff" stroke-width="14"/>',
  accent =>
    formatSvg`<path d="M50 90H210V300H50Z" fill="#fffdf8" stroke="#a88660" stroke-width="8"/><circle cx="146" cy="162" r="30" fill="#dd9a6c"/><path d="M72 278V240Q115 180 188 250V278Z" fill="${accent}"/>`,
  accent =>
    formatSvg`<path d="M0 410H800V640H0Z" fill="${accent}"/><path d="M0 410H800${mapFractions(4, fraction => formatSvg`M${30 + fraction * 590} 450h150v140h-150Z`)}" fill="none" stroke="#fff" stroke-opacity=".55" stroke-width="6"/>`,
  accent =>
    formatSvg`<circle cx="440" cy="330" r="235" fill="${accent}"/><path d="M110 0V120" stroke="#55504a" stroke-width="4"/><circle cx="110" cy="176" r="17" fill="#ffeeb4"/><path d="M54 176a56 56 0 0 1 112 0Z" fill="#55504a"/>`,
];

/** Renders the wall and floor of an 800x800 scene. */
export function renderInterior(random: SeededRandom): string {
  const {wall, accent, floor} = random.pickItem(COLOR_SCHEMES);
  const transform = random.nextBoolean() ? '-1 0 0 1 800 0' : '1 0 0 1 0 0';
  return formatSvg`<path d="M0 0H800V800H0Z" fill="${wall}"/><g transform="matrix(${transform})">${random.pickItem(WALL_FEATURES)(accent)}</g><path d="M0 622H800V646H0Z" fill="#fcfbf8"/><path d="M0 646H800V800H0Z" fill="${floor}"/><path d="${mapFractions(9, fraction => formatSvg`M${fraction * 800} 646L${fraction * 1300 - 250} 800`)}" stroke="#000" stroke-opacity=".06" stroke-width="2"/>`;
}
