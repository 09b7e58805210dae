import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {contentWidths, spacing, tones} from '../../../theme';
import {AppText} from './AppText';
import {Button, type Action} from './Button';
import {Icon, type IconName} from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  hint,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={52} color={tones.neutral.accent} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {hint ? (
        <AppText variant="hint" align="center">
          {hint}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: contentWidths.narrow,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 48,
    paddingHorizontal: spacing.lg,
  },
  action: {marginTop: spacing.sm},
});
