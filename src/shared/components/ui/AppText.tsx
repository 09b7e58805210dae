import type {ReactNode} from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  unstable_createElement,
  type TextProps,
} from 'react-native';
import {typography, type TextVariant} from '../../../theme';
import {createClassStyle} from '../../utils/style.utils';
import {getColorStyle} from './color.styles';

const TEXT_STYLE = createClassStyle('text');
const ONE_LINE_STYLE = createClassStyle('one-line');
const CLAMPED_STYLE = createClassStyle('clamped');

export interface AppTextProps extends Pick<
  TextProps,
  | 'allowFontScaling'
  | 'aria-hidden'
  | 'aria-label'
  | 'children'
  | 'ellipsizeMode'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'role'
  | 'selectable'
  | 'style'
> {
  variant?: TextVariant;
  color?: string;
  align?: 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
}

function getLineLimitStyle(lineCount: number): object {
  return lineCount === 1
    ? ONE_LINE_STYLE
    : [CLAMPED_STYLE, lineCount > 2 && {WebkitLineClamp: lineCount}];
}

/** In a browser it is a plain, unpositioned element, for the same reason as Box. */
export function AppText({
  variant = 'body',
  color,
  align,
  headingLevel,
  style,
  numberOfLines,
  ellipsizeMode,
  selectable,
  allowFontScaling,
  maxFontSizeMultiplier,
  ...elementProps
}: AppTextProps): ReactNode {
  const textStyle = [
    styles[variant],
    getColorStyle(color),
    align && styles[align],
    style,
  ];
  const headingProps =
    headingLevel && ({role: 'heading', 'aria-level': headingLevel} as const);
  return Platform.OS === 'web' ? (
    unstable_createElement('div', {
      ...headingProps,
      ...elementProps,
      style: [
        TEXT_STYLE,
        numberOfLines && getLineLimitStyle(numberOfLines),
        textStyle,
      ],
    })
  ) : (
    <Text
      {...headingProps}
      {...elementProps}
      numberOfLines={numberOfLines}
      ellipsizeMode={ellipsizeMode}
      selectable={selectable}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={textStyle}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
