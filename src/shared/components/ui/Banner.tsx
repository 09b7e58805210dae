import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, tones} from '../../../theme';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {Icon, type IconName} from './Icon';

const BANNER_ICONS = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface BannerProps {
  tone: keyof typeof BANNER_ICONS;
  title?: string;
  message: string;
  icon?: IconName;
  actions?: Action[];
}

export function Banner({
  tone,
  title,
  message,
  icon,
  actions,
}: BannerProps): ReactNode {
  const {background, text} = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor: background}]}>
      <Icon name={icon ?? BANNER_ICONS[tone]} size={18} color={text} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="label" color={text}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="cell" color={text}>
          {message}
        </AppText>
        {actions?.length ? (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                variant="secondary"
                size="compact"
                {...action}
              />
            ))}
          </View>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  content: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
