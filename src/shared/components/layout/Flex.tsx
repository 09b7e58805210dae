import {Children, type ReactNode} from 'react';
import {StyleSheet, type ViewStyle} from 'react-native';
import {spacing, type SpacingName} from '../../../theme';
import {createStyleLookup} from '../../utils/style.utils';
import {Box, type BoxProps} from './Box';

const getGapStyle = createStyleLookup('gap', Object.values(spacing));
const getAlignStyle = createStyleLookup('alignItems', ['center', 'stretch']);

interface StackProps extends BoxProps {
  gap?: SpacingName;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  isWrapping?: boolean;
}

interface ColumnsProps {
  /** Columns wrap onto further lines when they would be narrower than this. */
  minColumnWidth?: number;
  gap?: SpacingName;
  children: ReactNode;
}

export function Stack({
  gap = 'md',
  isFlexible,
  style,
  ...boxProps
}: StackProps): ReactNode {
  return (
    <Box
      {...boxProps}
      style={[getGapStyle(spacing[gap]), isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isWrapping,
  style,
  ...stackProps
}: RowProps): ReactNode {
  return (
    <Stack
      gap={gap}
      {...stackProps}
      style={[
        styles.row,
        isWrapping && styles.wrapping,
        getAlignStyle(align),
        justify && {justifyContent: justify},
        style,
      ]}
    />
  );
}

export function Columns({
  minColumnWidth = 340,
  gap = 'lg',
  children,
}: ColumnsProps): ReactNode {
  return (
    <Row gap={gap} align="stretch" isWrapping>
      {Children.map(
        children,
        column =>
          column && (
            <Box style={[styles.column, {flexBasis: minColumnWidth}]}>
              {column}
            </Box>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: {flex: 1},
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  column: {flexGrow: 1, flexShrink: 1, maxWidth: '100%'},
});
