import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  IMPORT_ROW_STATUSES,
  type ImportResult,
  type ImportRowStatus,
} from '@frondlet/core/imports';
import {AppText, Row, Touchable} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {colors, radii, spacing, tones} from '../../../theme';
import {ROW_STATUS_TONES} from '../imports.utils';

interface StatusFilterProps {
  step: 'preview' | 'result';
  result: ImportResult;
  value: ImportRowStatus | undefined;
  onChange: (status: ImportRowStatus | undefined) => void;
}

/** One count tile per row status. Pressing a tile shows only its rows. */
export function StatusFilter({
  step,
  result,
  value,
  onChange,
}: StatusFilterProps): ReactNode {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <Row align="stretch">
      {IMPORT_ROW_STATUSES.map(status => {
        const count = result[`${status}Count`];
        const label = t(`imports.${step}.statuses.${status}`);
        const isSelected = status === value;
        const {text} = tones[count > 0 ? ROW_STATUS_TONES[status] : 'neutral'];
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t('statistics.labelledValue', {
              label,
              value: formatNumber(count),
            })}
            disabled={count === 0}
            onPress={() => onChange(isSelected ? undefined : status)}
            style={[styles.tile, isSelected && styles.selected]}
            activeStyle={styles.active}>
            <AppText
              variant="tabTitle"
              color={isSelected ? colors.onPrimary : text}>
              {formatNumber(count)}
            </AppText>
            <AppText
              variant="hint"
              color={isSelected ? colors.onPrimary : undefined}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  active: {borderColor: colors.primary},
});
