import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, MIN_TARGET_SIZE, spacing} from '../../../theme';
import {Row} from '../layout/Flex';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';

export interface TablePaging {
  /** The number of rows before the page. */
  offset: number;
  rowCount: number;
  totalCount: number;
  onPrevious?: () => void;
  onNext?: () => void;
}

interface TableBarProps {
  /** The row count, in words. */
  summary: string;
  paging?: TablePaging;
  isLoading?: boolean;
  /** Totals or actions, after the summary. */
  children?: ReactNode;
}

export function TableBar({
  summary,
  paging,
  isLoading,
  children,
}: TableBarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Row style={styles.bar}>
      <Row isFlexible isWrapping style={styles.summary}>
        <AppText variant="label" aria-live="polite">
          {summary}
        </AppText>
        {children}
        {isLoading && (
          <ActivityIndicator aria-hidden size={16} color={colors.primary} />
        )}
      </Row>
      {paging && paging.rowCount < paging.totalCount && (
        <Row gap="xs">
          <AppText variant="hint">
            {t('reports.table.range', {
              first: paging.offset + 1,
              last: paging.offset + paging.rowCount,
            })}
          </AppText>
          <IconButton
            icon="chevron-left"
            label={t('reports.table.previousPage')}
            isDisabled={!paging.onPrevious}
            onPress={paging.onPrevious}
          />
          <IconButton
            icon="chevron-right"
            label={t('reports.table.nextPage')}
            isDisabled={!paging.onNext}
            onPress={paging.onNext}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {rowGap: 0, columnGap: spacing.lg, paddingVertical: spacing.sm},
  bar: {
    minHeight: MIN_TARGET_SIZE + 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
