export const BRAND_COLOR = '#166534';

/**
 * The fern frond: the stem, then the leaflets from base to tip. The view box includes the
 * margin, so the path is drawn in white at the full size of a BRAND_COLOR rounded square.
 */
export const BRAND_MARK = {
  viewBoxSize: 100,
  path: [
    'M32.2 85.3C35.1 54.5 48.4 30.7 77.7 16L78.1 16.7C50.2 32.3 38.2 55.7 36.1 85.6C35.8 88.1 32 87.8 32.2 85.3Z',
    'M36.1 70.9C30.2 73.2 22 66.4 18.9 57.1C25.3 59.6 34.8 63.8 36.5 70.2Z',
    'M36.5 69.1C41.2 64.5 52.8 64.7 60.5 65.2C53 71.6 41.5 74.1 36.6 70Z',
    'M39.4 59.2C32.9 60 25.6 51.2 24.2 41C30.3 45.2 39.4 51.6 40 58.5Z',
    'M40.1 57.5C45.4 53.1 57.8 54.1 66.1 55.1C57.5 61.2 45 62.8 40 58.3Z',
    'M44.1 48.6C38 48.2 33.2 39 33.9 29.5C38.7 34.3 45.6 41.8 44.7 48.1Z',
    'M44.9 47.1C50.2 43.4 61.4 45.4 68.8 47C60.5 51.9 49 52.5 44.8 47.9Z',
    'M49.7 39.7C44.6 38.3 42.3 29.8 44.7 21.9C48 26.7 52.5 34.1 50.5 39.3Z',
    'M50.8 38.3C55.5 35.4 64.8 37.9 71 39.9C63.6 43.6 53.8 43.4 50.6 39.1Z',
    'M56.2 32.1C52.2 30.3 51.8 23.2 55.1 17.3C57.1 21.5 59.6 28 57 31.8Z',
    'M57.4 30.8C61.4 28.6 68.7 31.2 73.4 33.4C67.3 36.1 59.4 35.4 57.2 31.6Z',
    'M62.9 25.9C59.9 24.1 60.7 18.8 64.2 14.9C65.3 18.3 66.3 23.4 63.7 25.8Z',
    'M64.3 24.8C67.4 23.2 72.7 25.5 76.1 27.5C71.3 29.5 65.4 28.7 64 25.6Z',
    'M69.4 21.1C67.5 19.6 68.6 16.2 71.5 14C72.1 16.3 72.4 19.8 70.2 21.2Z',
    'M70.9 20.2C73 19 76.5 20.7 78.7 22.3C75.4 23.7 71.4 23.2 70.6 20.9Z',
    'M74.4 17.8C75.3 15 80.4 13.3 84.5 13.6C82.1 16.5 77.7 19.4 74.8 18.6Z',
  ].join(''),
} as const;

const CORNER_RADIUS = 22;

interface BrandSvgOptions {
  sizePx?: number;
  /** In view box units. */
  cornerRadius?: number;
  hasBackground?: boolean;
}

export function renderBrandSvg({
  sizePx = BRAND_MARK.viewBoxSize,
  cornerRadius = CORNER_RADIUS,
  hasBackground = true,
}: BrandSvgOptions = {}): string {
  const {viewBoxSize: size, path} = BRAND_MARK;
  const background = hasBackground
    ? `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${BRAND_COLOR}"/>`
    : '';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${size} ${size}">${background}<path d="${path}" fill="#fff"/></svg>`;
}
