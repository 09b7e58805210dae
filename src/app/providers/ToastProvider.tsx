import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Icon} from '../../shared/components';
import {
  ToastContext,
  type ShowToast,
  type ToastTone,
} from '../../shared/hooks/useToast';
import {colors, contentWidths, radii, spacing} from '../../theme';

const BOTTOM_OFFSET = 96;

const TOAST_APPEARANCES = {
  success: {
    icon: 'check-circle',
    backgroundColor: colors.text,
    durationMs: 3_500,
  },
  danger: {
    icon: 'alert-circle',
    backgroundColor: colors.dangerDark,
    durationMs: 8_000,
  },
} as const;

export function ToastProvider({children}: {children: ReactNode}): ReactNode {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{message: string; tone: ToastTone}>();
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({message, tone}),
    [],
  );
  const {icon, backgroundColor, durationMs} =
    TOAST_APPEARANCES[toast?.tone ?? 'success'];

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast, durationMs]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View
        role="status"
        style={[styles.container, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
        {toast && (
          <View style={[styles.toast, {backgroundColor}]}>
            <Icon name={icon} color={colors.onPrimary} />
            <AppText
              variant="label"
              color={colors.onPrimary}
              style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: contentWidths.narrow,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
  },
  message: {flexShrink: 1},
});
