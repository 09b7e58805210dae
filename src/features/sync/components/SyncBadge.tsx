import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../../shared/components';
import {colors, MIN_TARGET_SIZE, radii, spacing, tones} from '../../../theme';
import {useSyncSummary} from '../hooks/useSyncSummary';

const ON_PRIMARY_PALETTE = {
  background: colors.onPrimarySurface,
  text: colors.onPrimary,
};

interface SyncBadgeProps {
  /** True on the green hero. */
  isOnPrimary?: boolean;
}

export function SyncBadge({isOnPrimary}: SyncBadgeProps): ReactNode {
  const {t} = useTranslation();
  const {label, icon, tone} = useSyncSummary();
  const {background, text} =
    isOnPrimary && tone !== 'warning' && tone !== 'danger'
      ? ON_PRIMARY_PALETTE
      : tones[tone];
  return (
    <Touchable
      aria-label={t('sync.badge.label', {status: label})}
      link={{name: 'SyncStatus'}}
      style={styles.target}>
      <View style={[styles.badge, {backgroundColor: background}]}>
        <Icon name={icon} size={16} color={text} />
        <AppText variant="chip" color={text} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 7,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
