export const JPEG_QUALITY_PERCENT = 80;
export const SCAN_FRAME_LONG_EDGE_PX = 640;

export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down so that neither edge exceeds `longEdgePx`. Never scales up. */
export function computeScaledSize(
  size: ImageSize,
  longEdgePx: number,
): ImageSize {
  const scale = Math.min(1, longEdgePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
