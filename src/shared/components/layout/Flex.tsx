import {Children, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {spacing, type SpacingName} from '../../../theme';

interface StackProps extends ViewProps {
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
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[{gap: spacing[gap]}, isFlexible && styles.flexible, style]}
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
        {alignItems: align, justifyContent: justify},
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
            <View style={[styles.column, {flexBasis: minColumnWidth}]}>
              {column}
            </View>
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
