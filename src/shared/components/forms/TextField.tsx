import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {memoizeControl} from '../memoizeControl';
import {IconButton} from '../ui/IconButton';
import {Field, type FieldProps} from './Field';
import {InputBox, type InputBoxProps} from './InputBox';

const VERBATIM_INPUT = {autoCapitalize: 'none', autoCorrect: false} as const;

const INPUT_PRESETS = {
  text: {},
  // iOS keeps the caret above the keyboard only when the input does not scroll itself.
  multiline: {multiline: true, scrollEnabled: false},
  code: VERBATIM_INPUT,
  email: {...VERBATIM_INPUT, inputMode: 'email'},
  url: {...VERBATIM_INPUT, inputMode: 'url'},
  password: VERBATIM_INPUT,
  decimal: {inputMode: 'decimal'},
  integer: {inputMode: 'numeric'},
} as const satisfies Record<string, InputBoxProps>;

export interface TextFieldProps extends FieldProps, InputBoxProps {
  /** Selects the keypad. The value is always the typed text; parse it on save. */
  inputType?: keyof typeof INPUT_PRESETS;
}

export const TextField = memoizeControl(function TextFieldView({
  label,
  isOptional,
  hint,
  error,
  inputType = 'text',
  ...inputProps
}: TextFieldProps): ReactNode {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = inputType === 'password';
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(error)}
        secureTextEntry={isPassword && !isRevealed}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(
                isRevealed ? 'common.hidePassword' : 'common.showPassword',
              )}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        {...INPUT_PRESETS[inputType]}
        {...inputProps}
      />
    </Field>
  );
});
