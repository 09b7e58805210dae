import {colors} from './colors';

export interface ToneColors {
  background: string;
  text: string;
  accent: string;
}

/** Colour sets for chips, tiles, banners and charts. `danger` means overdue, failed or destructive. */
export const tones = {
  primary: {
    background: colors.primaryTint,
    text: colors.primary,
    accent: colors.primary,
  },
  success: {background: '#d1fae5', text: '#065f46', accent: '#10b981'},
  info: {background: '#e0f2fe', text: '#075985', accent: '#0ea5e9'},
  warning: {background: '#fef3c7', text: '#92400e', accent: '#f59e0b'},
  neutral: {background: '#f3f4f6', text: '#374151', accent: '#9ca3af'},
  danger: {background: '#fef2f2', text: '#991b1b', accent: '#ef4444'},
} as const satisfies Record<string, ToneColors>;

export type Tone = keyof typeof tones;
