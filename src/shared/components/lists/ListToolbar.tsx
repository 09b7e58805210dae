import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {useDisclosure} from '../../hooks/useDisclosure';
import {ButtonBar} from '../layout/ButtonBar';
import {Row} from '../layout/Flex';
import {Sheet} from '../overlays/Sheet';
import {AppText} from '../ui/AppText';
import {Button} from '../ui/Button';
import {SearchField, type SearchFieldProps} from './SearchField';

interface ListToolbarProps {
  search?: SearchFieldProps;
  /** Pill elements for the list's main filter. */
  pills?: ReactNode;
  countText: string;
  /** A control between the count and the filter button. */
  accessory?: ReactNode;
  /** The further filters and the sort, shown in a sheet. */
  filterSheet?: {content: ReactNode; activeCount: number; onReset: () => void};
}

export function ListToolbar({
  search,
  pills,
  countText,
  accessory,
  filterSheet,
}: ListToolbarProps): ReactNode {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const sheetTitle = t('common.filterAndSort');
  return (
    <View>
      {search && <SearchField {...search} />}
      {pills ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.pillScroller}
          contentContainerStyle={styles.pills}>
          {pills}
        </ScrollView>
      ) : null}
      <Row justify="space-between" style={styles.countRow}>
        <AppText variant="hint" aria-live="polite" style={styles.countText}>
          {countText}
        </AppText>
        {accessory}
        {filterSheet && (
          <Button
            variant="text"
            size="compact"
            icon="tune-variant"
            label={
              filterSheet.activeCount > 0
                ? `${sheetTitle} (${filterSheet.activeCount})`
                : sheetTitle
            }
            onPress={sheet.onOpen}
            style={styles.filterButton}
          />
        )}
      </Row>
      {filterSheet && (
        <Sheet
          title={sheetTitle}
          isOpen={sheet.isOpen}
          onClose={sheet.onClose}
          footer={
            <ButtonBar
              buttons={[
                {label: t('common.reset'), onPress: filterSheet.onReset},
                {label: t('common.done'), onPress: sheet.onClose},
              ]}
            />
          }>
          {filterSheet.content}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pillScroller: {
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
    marginHorizontal: -spacing.lg,
  },
  pills: {gap: spacing.sm, paddingHorizontal: spacing.lg},
  countRow: {minHeight: 40, marginBottom: -spacing.sm},
  countText: {flex: 1},
  filterButton: {marginRight: -spacing.sm, paddingHorizontal: spacing.sm},
});
