import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

/** The border that text, date and picker controls share, and the layout of a field's pills. */
export const controlStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.primary,
  },
  invalid: {borderColor: colors.danger, outlineColor: colors.danger},
  readOnly: {backgroundColor: colors.inset},
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
