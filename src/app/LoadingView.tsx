import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors} from '../theme';

export function LoadingView(): ReactNode {
  const {t} = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.primary}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({
  view: {flex: 1, backgroundColor: colors.page},
});
