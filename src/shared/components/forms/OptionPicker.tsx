import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {createSearchKey} from '@frondlet/core/text';
import {spacing} from '../../../theme';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {Stack} from '../layout/Flex';
import {CardList} from '../lists/CardList';
import {OPTION_ROW_HEIGHT, OptionRow} from '../lists/OptionRow';
import {SearchField} from '../lists/SearchField';
import {Button} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';

export interface PickerOption {
  value: string;
  label: string;
  description?: string;
}

export interface OptionPickerProps {
  /** In display order. */
  options: readonly PickerOption[];
  value: string | undefined;
  onSelect: (value: string) => void;
  /** Offers inline creation; both functions receive the trimmed search text. */
  creation?: {
    getLabel: (searchText: string) => string;
    onPress: (searchText: string) => void;
  };
}

/** A searchable, virtualised list of options, for use inside a ModalPanel. */
export function OptionPicker({
  options,
  value,
  onSelect,
  creation,
}: OptionPickerProps): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const searchKeys = useMemo(
    () =>
      options.map(option =>
        createSearchKey(`${option.label} ${option.description ?? ''}`),
      ),
    [options],
  );
  const matchingOptions = useMemo(() => {
    const queryKey = createSearchKey(searchText);
    return options.filter((_option, index) =>
      searchKeys[index]?.includes(queryKey),
    );
  }, [options, searchKeys, searchText]);

  function selectOnlyMatch(): void {
    if (matchingOptions.length === 1 && matchingOptions[0]) {
      onSelect(matchingOptions[0].value);
    }
  }

  return (
    <>
      <Stack gap="sm" style={styles.controls}>
        <SearchField
          label={t('common.search')}
          value={inputText}
          onChangeText={setInputText}
          onSubmitEditing={selectOnlyMatch}
          autoFocus={isDesktop}
        />
        {creation && (
          <Button
            variant="tinted"
            icon="plus"
            label={creation.getLabel(searchText)}
            onPress={() => creation.onPress(searchText)}
          />
        )}
      </Stack>
      <CardList
        items={matchingOptions}
        getItemKey={option => option.value}
        itemHeight={OPTION_ROW_HEIGHT}
        itemGap={0}
        renderItem={option => (
          <OptionRow
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => onSelect(option.value)}
          />
        )}
        emptyState={
          <EmptyState
            icon="magnify"
            title={t(
              options.length > 0 ? 'common.noMatch.title' : 'common.noOptions',
            )}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {paddingTop: spacing.md, paddingHorizontal: spacing.lg},
});
