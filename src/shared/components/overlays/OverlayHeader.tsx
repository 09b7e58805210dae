import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../../theme';
import {AppText} from '../ui/AppText';
import {IconButton} from '../ui/IconButton';

interface OverlayHeaderProps {
  title: string;
  onClose: () => void;
}

export function OverlayHeader({title, onClose}: OverlayHeaderProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        headingLevel={2}
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: {flex: 1},
});
