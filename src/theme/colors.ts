export const colors = {
  primary: '#166534',
  primaryDark: '#14532d',
  primaryTint: '#f0fdf4',
  onPrimary: '#ffffff',
  onPrimarySecondary: '#d1fae5',
  /** A tile or badge on a primary surface. */
  onPrimarySurface: 'rgba(255, 255, 255, 0.14)',

  page: '#f9fafb',
  card: '#ffffff',
  inset: '#f1f5f9',
  skeleton: '#e5e7eb',
  border: '#e6e6e6',
  borderStrong: '#d1d5db',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  transparent: 'transparent',

  text: '#1f2937',
  textSecondary: '#6b7280',
  /** Secondary text on inset and tinted surfaces, where textSecondary is below 4.5:1. */
  textOnTint: '#4b5563',

  danger: '#b91c1c',
  dangerDark: '#991b1b',

  /** The surface behind the camera preview and the gallery. */
  mediaSurface: '#0b0f0d',
  mediaScrim: 'rgba(0, 0, 0, 0.65)',
  signaturePad: '#fffdf8',
  signatureInk: '#111827',
} as const;
