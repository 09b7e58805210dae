import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, spacing} from '../../../theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import {memoizeControl} from '../memoizeControl';
import {AppText} from '../ui/AppText';
import {Button, type ButtonProps} from '../ui/Button';
import {IconButton} from '../ui/IconButton';
import {Box} from './Box';
import {ContentStyleContext, TabHeaderContext} from './screenContexts';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** The screen's one header action. */
  action?: ButtonProps;
  /** Further controls, at the left of `action`. */
  accessory?: ReactNode;
  /** Omits the back arrow on desktop, for pages that the top bar links to. */
  isTopLevel?: boolean;
}

export const ScreenHeader = memoizeControl(function ScreenHeaderView({
  title,
  subtitle,
  action,
  accessory,
  isTopLevel,
}: ScreenHeaderProps): ReactNode {
  const {t} = useTranslation();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  const {goBack} = useAppNavigation();
  const tabHeader = useContext(TabHeaderContext);
  const contentStyle = useContext(ContentStyleContext);
  const hasBackButton = !tabHeader && !(isDesktop && isTopLevel);
  const phoneTitleVariant = tabHeader ? 'tabTitle' : 'title';

  return (
    <Box style={!isDesktop && [styles.phoneBar, {paddingTop: insets.top}]}>
      <Box
        style={[
          styles.row,
          isDesktop ? [contentStyle, styles.desktopRow] : styles.phoneRow,
        ]}>
        {hasBackButton && (
          <Box style={styles.backButton}>
            <IconButton
              icon="arrow-left"
              label={t('common.goBack')}
              onPress={goBack}
            />
          </Box>
        )}
        <Box style={styles.titles}>
          <AppText
            variant={isDesktop ? 'pageTitle' : phoneTitleVariant}
            headingLevel={1}
            numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant={isDesktop ? 'hint' : 'metadata'}
              numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </Box>
        {!isDesktop && tabHeader?.accessory}
        {accessory}
        {action && (
          <Button
            size="compact"
            variant={isDesktop ? 'primary' : 'tinted'}
            style={!isDesktop && styles.actionPill}
            {...action}
          />
        )}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({
  phoneBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  phoneRow: {
    minHeight: 58,
    paddingVertical: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  desktopRow: {
    minHeight: 76,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  backButton: {marginLeft: -spacing.md, marginRight: -spacing.xs},
  titles: {flex: 1},
  actionPill: {borderRadius: radii.pill},
});
