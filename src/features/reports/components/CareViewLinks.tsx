import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, Touchable} from '../../../shared/components';
import {colors, MIN_TARGET_SIZE, radii, spacing} from '../../../theme';

const DUE_COLUMN_MIN_WINDOW_WIDTH = 1340;

const CARE_VIEWS = [
  ['due', {name: 'CareList', params: {view: 'due'}}],
  ['careEntries', {name: 'CareList', params: {view: 'entries'}}],
  ['conditionEntries', {name: 'ConditionList'}],
] as const;

/** True when the due list fits beside the care table. */
export function useHasDueColumn(): boolean {
  return useWindowDimensions().width >= DUE_COLUMN_MIN_WINDOW_WIDTH;
}

export function CareViewLinks({
  currentView,
}: {
  currentView: (typeof CARE_VIEWS)[number][0];
}): ReactNode {
  const {t} = useTranslation();
  const hasDueColumn = useHasDueColumn();
  return (
    <View
      role="navigation"
      aria-label={t('reports.careViews.label')}
      style={styles.track}>
      {CARE_VIEWS.filter(([view]) => view !== 'due' || !hasDueColumn).map(
        ([view, link]) => {
          const isCurrent = view === currentView;
          return (
            <Touchable
              key={view}
              link={link}
              aria-current={isCurrent ? 'page' : undefined}
              style={[styles.segment, isCurrent && styles.current]}>
              <AppText
                variant="label"
                color={isCurrent ? colors.primary : colors.textOnTint}>
                {t(`reports.careViews.${view}`)}
              </AppText>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    marginRight: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  segment: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  current: {borderColor: colors.primary, backgroundColor: colors.card},
});
