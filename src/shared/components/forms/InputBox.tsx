import {useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';
import {colors, MIN_TARGET_SIZE, spacing, typography} from '../../../theme';
import {useFormatters} from '../../hooks/useFormatters';
import {Box} from '../layout/Box';
import {AppText} from '../ui/AppText';
import {Icon, type IconName} from '../ui/Icon';
import {controlStyles} from './control.styles';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInputInstance>;
  icon?: IconName;
  /** A unit or currency after the text. */
  suffix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** Matches the height of a Pill, for desktop toolbars. */
  isCompact?: boolean;
}

/** Shows `separator` in the input, while the caller's text keeps its decimal point. */
function localizeDecimalInput(
  {value, onChangeText}: TextInputProps,
  separator: string,
): TextInputProps {
  return {
    value: value?.replaceAll('.', separator),
    onChangeText: text => onChangeText?.(text.replaceAll(separator, '.')),
  };
}

/** A bordered text input without a visible label; it needs `aria-label`. */
export function InputBox({
  icon,
  suffix,
  trailing,
  isInvalid,
  isCompact,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const {getDecimalSeparator} = useFormatters();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Box
      style={[
        controlStyles.box,
        isCompact && styles.compactBox,
        isFocused && controlStyles.focused,
        isInvalid && controlStyles.invalid,
        inputProps.readOnly && controlStyles.readOnly,
      ]}>
      {icon && (
        <Box style={styles.icon}>
          <Icon name={icon} />
        </Box>
      )}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        aria-invalid={isInvalid}
        {...inputProps}
        {...(inputProps.inputMode === 'decimal' &&
          localizeDecimalInput(inputProps, getDecimalSeparator()))}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isCompact && styles.compactInput,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {suffix ? (
        <AppText variant="hint" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
      {trailing}
    </Box>
  );
}

const styles = StyleSheet.create({
  icon: {marginLeft: spacing.md, marginRight: -spacing.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  compactBox: {height: 36, minHeight: 0, borderWidth: 1},
  compactInput: {
    minHeight: 0,
    paddingVertical: spacing.sm,
    fontSize: typography.cell.fontSize,
  },
  multiline: {minHeight: 84, textAlignVertical: 'top'},
  suffix: {marginRight: spacing.md},
});
