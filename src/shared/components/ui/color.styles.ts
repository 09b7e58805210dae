import {colors, tones} from '../../../theme';
import {createStyleLookup} from '../../utils/style.utils';

const TONE_COLORS = Object.values(tones);

export const getColorStyle = createStyleLookup('color', [
  colors.onPrimary,
  colors.text,
  colors.textOnTint,
  colors.textSecondary,
  ...TONE_COLORS.map(tone => tone.text),
]);

export const getBackgroundStyle = createStyleLookup(
  'backgroundColor',
  TONE_COLORS.flatMap(tone => [tone.background, tone.accent]),
);
