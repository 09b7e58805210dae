import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {LIMITS} from '@frondlet/core/limits';
import {Button, Pill, Row, SearchField} from '../../../../shared/components';
import {useIsDesktop} from '../../../../shared/hooks/useIsDesktop';
import {useSearchText} from '../../../../shared/hooks/useSearchText';
import {spacing} from '../../../../theme';
import {FIRST_PAGE_PARAMS, useTableParams} from '../../hooks/useTableParams';
import {RecordFilter} from './RecordFilter';

/** The filters that only a link sets. */
const LINK_FILTERS = [
  ['id', 'record'],
  ['docId', 'record'],
  ['rentalId', 'rental'],
  ['visitId', 'visit'],
] as const;

export interface TableSearch {
  label: string;
  /** Called on Enter. Returns true when it has consumed the text. */
  onSubmit?: (searchText: string) => boolean;
}

interface FilterBarProps {
  search?: TableSearch;
  activeFilterNames: readonly string[];
  onClear: () => void;
  children: ReactNode;
}

function TableSearchField({label, onSubmit}: TableSearch): ReactNode {
  const isDesktop = useIsDesktop();
  const [searchText, setSearchText] = useSearchText(FIRST_PAGE_PARAMS);
  return (
    <View style={isDesktop && styles.search}>
      <SearchField
        label={label}
        isCompact={isDesktop}
        value={searchText}
        submitBehavior="submit"
        onChangeText={text => setSearchText(text.slice(0, LIMITS.nameLength))}
        onSubmitEditing={() => onSubmit?.(searchText) && setSearchText('')}
      />
    </View>
  );
}

export function FilterBar({
  search,
  activeFilterNames,
  onClear,
  children,
}: FilterBarProps): ReactNode {
  const {t} = useTranslation();
  const [, changeParams] = useTableParams();
  const searchField = search && <TableSearchField {...search} />;
  const controls = (
    <>
      {children}
      {activeFilterNames.includes('plantId') && <RecordFilter name="plantId" />}
      {LINK_FILTERS.filter(([name]) => activeFilterNames.includes(name)).map(
        ([name, textKey]) => {
          const label = t(`reports.filters.${textKey}`);
          return (
            <Pill
              key={name}
              label={label}
              accessibilityLabel={t('plants.list.removeFilter', {label})}
              trailingIcon="close"
              isSelected
              onPress={() => changeParams({[name]: undefined})}
            />
          );
        },
      )}
      {activeFilterNames.length > 0 && (
        <Button
          variant="text"
          size="compact"
          label={t('reports.filters.clear')}
          onPress={onClear}
        />
      )}
    </>
  );
  return useIsDesktop() ? (
    <Row isWrapping>
      {searchField}
      {controls}
    </Row>
  ) : (
    <View>
      {searchField}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.fullWidth}>
        <Row style={styles.controls}>{controls}</Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: {flexGrow: 1, width: 200, maxWidth: 280},
  fullWidth: {marginHorizontal: -spacing.lg},
  controls: {paddingHorizontal: spacing.lg},
});
