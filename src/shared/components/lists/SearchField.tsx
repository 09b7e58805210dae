import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InputBox, type InputBoxProps} from '../forms/InputBox';
import {memoizeControl} from '../memoizeControl';
import {IconButton} from '../ui/IconButton';

export interface SearchFieldProps extends Pick<
  InputBoxProps,
  'ref' | 'isCompact' | 'autoFocus' | 'onSubmitEditing' | 'submitBehavior'
> {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A further IconButton inside the field. */
  trailing?: ReactNode;
}

export const SearchField = memoizeControl(function SearchFieldView({
  label,
  trailing,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...inputProps}
      trailing={
        <>
          {inputProps.value !== '' && (
            <IconButton
              icon="close-circle"
              label={t('common.clearSearch')}
              onPress={() => inputProps.onChangeText('')}
            />
          )}
          {trailing}
        </>
      }
    />
  );
});
