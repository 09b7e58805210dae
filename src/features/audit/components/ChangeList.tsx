import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Row, Stack} from '../../../shared/components';
import {colors, radii, spacing} from '../../../theme';
import {PhotoGrid} from '../../photos/components/PhotoGrid';
import type {DisplayedValue, FieldChange} from '../hooks/useAuditTexts';

interface ChangeListProps {
  changes: readonly FieldChange[];
  /** The new values lost a conflict, and the previous ones remain. */
  isRejected: boolean;
  isDeletion: boolean;
}

interface ValueBoxProps {
  label: string;
  value?: DisplayedValue;
  isEffective: boolean;
}

function ValueBox({label, value, isEffective}: ValueBoxProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Stack
      isFlexible
      gap="xs"
      style={[styles.box, isEffective && styles.effective]}>
      <AppText variant="metadata" color={colors.textOnTint}>
        {label}
      </AppText>
      {value?.photoIds ? (
        <PhotoGrid photoIds={value.photoIds} />
      ) : (
        <AppText
          selectable
          variant="cell"
          color={value ? undefined : colors.textOnTint}>
          {value?.text ?? `(${t('audit.values.empty')})`}
        </AppText>
      )}
    </Stack>
  );
}

export function ChangeList({
  changes,
  isRejected,
  isDeletion,
}: ChangeListProps): ReactNode {
  const {t} = useTranslation();
  return changes.map(({label, previous, next}) => (
    <Stack key={label} gap="xs" role="group" aria-label={label}>
      <AppText variant="label">{label}</AppText>
      <Row align="stretch">
        <ValueBox
          label={t(`audit.details.${isRejected ? 'kept' : 'previous'}`)}
          value={previous}
          isEffective={isRejected}
        />
        {!isDeletion && (
          <ValueBox
            label={t(`audit.details.${isRejected ? 'rejected' : 'next'}`)}
            value={next}
            isEffective={!isRejected}
          />
        )}
      </Row>
    </Stack>
  ));
}

const styles = StyleSheet.create({
  box: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  effective: {backgroundColor: colors.primaryTint},
});
