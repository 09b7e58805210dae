import type {TextStyle} from 'react-native';
import {colors} from './colors';

export const typography = {
  figure: {fontSize: 28, lineHeight: 34, fontWeight: '800', color: colors.text},
  pageTitle: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '700',
    color: colors.text,
  },
  tabTitle: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    color: colors.text,
  },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    color: colors.text,
  },
  title: {fontSize: 16, lineHeight: 22, fontWeight: '700', color: colors.text},
  itemTitle: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '700',
    color: colors.text,
  },
  bodyStrong: {
    fontSize: 15,
    lineHeight: 20,
    fontWeight: '600',
    color: colors.text,
  },
  body: {fontSize: 15, lineHeight: 21, color: colors.text},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.text},
  cell: {fontSize: 13, lineHeight: 18, color: colors.text},
  hint: {fontSize: 13, lineHeight: 18, color: colors.textSecondary},
  metadata: {fontSize: 12, lineHeight: 16, color: colors.textSecondary},
  chip: {fontSize: 12, lineHeight: 16, fontWeight: '700', color: colors.text},
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.textOnTint,
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
