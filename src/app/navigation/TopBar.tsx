import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {APP_NAME} from '../../config/app.config';
import {SyncBadge} from '../../features/sync/components/SyncBadge';
import {
  AppText,
  BrandMark,
  Button,
  Icon,
  memoizeControl,
  Touchable,
} from '../../shared/components';
import {useDisclosure} from '../../shared/hooks/useDisclosure';
import {
  colors,
  MIN_TARGET_SIZE,
  radii,
  spacing,
  TOP_BAR_HEIGHT,
} from '../../theme';
import {AccountMenu} from './AccountMenu';
import {CreateSheet} from './CreateSheet';
import {ROUTES} from './routeTable';
import {useMenuItems, type MenuItem} from './useMenuItems';

const TOP_BAR_ROUTE_NAMES = [
  'Overview',
  'PlantList',
  'RentalList',
  'CareList',
  'CustomerList',
  'Billing',
  'More',
] as const;
const FULL_LAYOUT_MIN_WIDTH = 1360;
const COMPACT_LAYOUT_MAX_WIDTH = 1023;

interface TopBarProps {
  focusedRouteName: string | undefined;
}

interface TopBarLinkProps extends MenuItem {
  isActive: boolean;
  isWide: boolean;
}

/** Returns the first URL segment of a route, which identifies its section. */
function getSection(routeName: string | undefined): string | undefined {
  return ROUTES.find(([name]) => name === routeName)?.[1].path.split('/')[0];
}

const TopBarLink = memoizeControl(function TopBarLinkView({
  label,
  icon,
  link,
  isActive,
  isWide,
}: TopBarLinkProps): ReactNode {
  const isCompact = useWindowDimensions().width <= COMPACT_LAYOUT_MAX_WIDTH;
  const color = isActive ? colors.onPrimary : colors.text;
  return (
    <Touchable
      link={link}
      aria-label={label}
      aria-current={isActive ? 'page' : undefined}
      style={[
        styles.item,
        isCompact && styles.compactItem,
        isActive && styles.activeItem,
      ]}
      activeStyle={!isActive && styles.hoveredItem}>
      {isWide && <Icon name={icon} size={19} color={color} />}
      <AppText variant={isWide ? 'bodyStrong' : 'label'} color={color}>
        {label}
      </AppText>
    </Touchable>
  );
});

const TopBarActions = memo(function TopBarActionsView(): ReactNode {
  const {t} = useTranslation();
  const createSheet = useDisclosure();
  return (
    <>
      <Button
        variant="tinted"
        size="compact"
        icon="plus"
        label={t('navigation.create')}
        onPress={createSheet.onOpen}
      />
      <SyncBadge />
      <AccountMenu />
      <CreateSheet isOpen={createSheet.isOpen} onClose={createSheet.onClose} />
    </>
  );
});

export const TopBar = memo(function TopBarView({
  focusedRouteName,
}: TopBarProps): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const items = useMenuItems(TOP_BAR_ROUTE_NAMES);
  const isWide = useWindowDimensions().width >= FULL_LAYOUT_MIN_WIDTH;
  const activeName =
    TOP_BAR_ROUTE_NAMES.find(
      name => getSection(name) === getSection(focusedRouteName),
    ) ?? 'More';

  return (
    <View role="banner" style={[styles.bar, {paddingTop: insets.top}]}>
      <BrandMark size={40} />
      {isWide && <AppText variant="tabTitle">{APP_NAME}</AppText>}
      <ScrollView
        horizontal
        role="navigation"
        aria-label={t('navigation.main')}
        contentContainerStyle={[styles.items, isWide && styles.wideItems]}>
        {items.map(item => (
          <TopBarLink
            key={item.link.name}
            {...item}
            isActive={item.link.name === activeName}
            isWide={isWide}
          />
        ))}
      </ScrollView>
      <TopBarActions />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.xxl,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  items: {
    height: TOP_BAR_HEIGHT - 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
  wideItems: {paddingLeft: spacing.lg},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  compactItem: {paddingHorizontal: spacing.sm},
  activeItem: {backgroundColor: colors.primary},
  hoveredItem: {backgroundColor: colors.inset},
});
