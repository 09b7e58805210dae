import {mapFractions, formatSvg} from './svg';

export const POT_HEIGHT = 170;

/** Outlines whose origin is the centre of the rim. */
const OUTLINES = {
  cylinder: 'M-88 0H88V152Q88 170 70 170H-70Q-88 170 -88 152Z',
  tapered:
    'M-100 0H100V30H94L72 162Q70 170 62 170H-62Q-70 170 -72 162L-94 30H-100Z',
  round: 'M-80 0H80C122 56 108 134 56 170H-56C-108 134 -122 56 -80 0Z',
};

const TEXTURES = {
  plain: '',
  rim: '<path d="M-110 30H110v7H-110Z" opacity=".13"/>',
  dipped: '<path d="M-120 112Q0 128 120 112V170H-120Z" fill="#eadfcd"/>',
  fluted: formatSvg`<path d="${mapFractions(10, fraction => formatSvg`M${-76 + fraction * 152} 0V170`)}" stroke="#000" stroke-opacity=".1" stroke-width="5"/>`,
  woven: mapFractions(
    11,
    (fraction, index) =>
      formatSvg`<path d="M${-126 + (index % 2) * 14} ${10 + fraction * 150}H120" stroke="#5f4420" stroke-opacity=".25" stroke-width="9" stroke-dasharray="16 12"/>`,
  ).join(''),
};

export interface PotStyle {
  description: string;
  color: string;
  outline: keyof typeof OUTLINES;
  texture: keyof typeof TEXTURES;
}

export const POT_STYLES: readonly PotStyle[] = (
  [
    ['Terracotta pot', '#c8714a', 'tapered', 'rim'],
    ['White fluted ceramic', '#faf8f3', 'cylinder', 'fluted'],
    ['Charcoal fibreclay cylinder', '#41464c', 'cylinder', 'plain'],
    ['Seagrass basket', '#d3b27a', 'round', 'woven'],
    ['Blue glazed stoneware', '#35607f', 'round', 'dipped'],
    ['Ochre glazed ceramic', '#d9a441', 'cylinder', 'dipped'],
    ['Grey concrete planter', '#a5a8a6', 'tapered', 'rim'],
  ] as const
).map(([description, color, outline, texture]) => ({
  description,
  color,
  outline,
  texture,
}));

export function renderPot({color, outline, texture}: PotStyle): string {
  return formatSvg`<clipPath id="pot"><path d="${OUTLINES[outline]}"/></clipPath><linearGradient id="shading"><stop stop-color="#fff" stop-opacity=".22"/><stop offset=".45" stop-color="#fff" stop-opacity="0"/><stop offset=".45" stop-opacity="0"/><stop offset="1" stop-opacity=".24"/></linearGradient><g clip-path="url(#pot)"><path d="${OUTLINES[outline]}" fill="${color}"/>${TEXTURES[texture]}<path d="${OUTLINES[outline]}" fill="url(#shading)"/></g>`;
}
