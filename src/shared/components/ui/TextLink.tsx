import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  colors,
  MIN_TARGET_SIZE,
  typography,
  type TextVariant,
} from '../../../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Touchable} from './Touchable';

// Browsers ignore hitSlop.
const TARGET_PADDING = (MIN_TARGET_SIZE - typography.label.lineHeight) / 2;

interface TextLinkProps extends Pick<Action, 'label' | 'link' | 'onPress'> {
  variant?: TextVariant;
}

export function TextLink({
  label,
  link,
  onPress,
  variant = 'bodyStrong',
}: TextLinkProps): ReactNode {
  return (
    <Touchable
      link={link}
      onPress={() => onPress?.()}

      style={styles.link}>
      <AppText variant={variant} color={colors.primary} numberOfLines={3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    marginVertical: -TARGET_PADDING,
    paddingVertical: TARGET_PADDING,
  },
});
