import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {
  AppText,
  Icon,
  memoizeControl,
  Touchable,
  type IconName,
} from '../../shared/components';
import {useDisclosure} from '../../shared/hooks/useDisclosure';
import {useIsDesktop} from '../../shared/hooks/useIsDesktop';
import {colors, radii} from '../../theme';
import {CreateSheet} from './CreateSheet';
import type {RouteName} from './route.types';
import {TAB_ROUTE_NAMES} from './route.utils';
import {useMenuItems} from './useMenuItems';

const ACTIVE_ICONS: Partial<Record<RouteName, IconName>> = {
  PlantList: 'sprout',
  RentalList: 'truck',
  CareList: 'watering-can',
  More: 'dots-horizontal-circle',
};

// ARIA forbids aria-selected on a link, and phones have no aria-current.
const ACTIVE_TAB_PROPS =
  Platform.OS === 'web' ? {'aria-current': 'page'} : {'aria-selected': true};

interface TabProps {
  name: RouteName;
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
}

const Tab = memoizeControl(function TabView({
  name,
  label,
  icon,
  isActive,
  onPress,
}: TabProps): ReactNode {
  const color = isActive ? colors.primary : colors.textSecondary;
  return (
    <Touchable
      role="link"
      aria-label={label}
      {...(isActive && ACTIVE_TAB_PROPS)}
      onPress={onPress}
      style={styles.tab}>
      <Icon
        name={(isActive && ACTIVE_ICONS[name]) || icon}
        size={23}
        color={color}
      />
      <AppText
        variant={isActive ? 'chip' : 'metadata'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
});

export function BottomBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const {t} = useTranslation();
  const items = useMenuItems(TAB_ROUTE_NAMES);
  const createSheet = useDisclosure();
  if (useIsDesktop()) {
    return null;
  }

  const tabs = items.map(({label, icon, link: {name}}) => (
    <Tab
      key={name}
      name={name}
      label={label}
      icon={icon}
      isActive={state.routes[state.index]?.name === name}
      onPress={() =>
        navigation.navigate<string>(name, undefined, {merge: true})
      }
    />
  ));

  return (
    <View
      role="navigation"
      aria-label={t('navigation.main')}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.slice(0, 2)}
      <Touchable
        aria-label={t('navigation.create')}
        onPress={createSheet.onOpen}
        style={styles.createButton}
        activeStyle={styles.activeCreateButton}>
        <Icon name="plus" size={30} color={colors.onPrimary} />
      </Touchable>
      {tabs.slice(2)}
      <CreateSheet isOpen={createSheet.isOpen} onClose={createSheet.onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  createButton: {
    width: 62,
    height: 62,
    marginTop: -14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  activeCreateButton: {backgroundColor: colors.primaryDark},
});
