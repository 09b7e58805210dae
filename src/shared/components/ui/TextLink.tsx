import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {colors, spacing, type TextVariant} from '../../../theme';
import {AppText} from './AppText';
import type {Action} from './Button';
import {Touchable} from './Touchable';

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
      hitSlop={spacing.md}
      style={styles.link}>
      <AppText variant={variant} color={colors.primary}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flexShrink: 1, maxWidth: '100%'},
});
