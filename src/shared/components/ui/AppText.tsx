import type {ReactNode} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {typography, type TextVariant} from '../../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  color,
  align,
  headingLevel,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      {...(headingLevel && {role: 'heading', 'aria-level': headingLevel})}
      {...textProps}
      style={[
        styles[variant],
        color !== undefined && {color},
        align && styles[align],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
