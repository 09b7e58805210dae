import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ProfileSummary} from '../../features/settings/components/ProfileSummary';
import {SignOutRow} from '../../features/settings/components/SignOutRow';
import {Avatar, getInitials, Sheet, Touchable} from '../../shared/components';
import {useSession} from '../../shared/hooks/data';
import {useDisclosure} from '../../shared/hooks/useDisclosure';
import {radii} from '../../theme';
import {RouteMenu} from './RouteMenu';

const ACCOUNT_ROUTE_NAMES = ['Settings', 'ChangePassword'] as const;

export function AccountMenu(): ReactNode {
  const {t} = useTranslation();
  const {user} = useSession();
  const sheet = useDisclosure();
  return (
    <>
      <Touchable
        aria-label={`${t('navigation.account')} ${getInitials(user.displayName)}`}
        onPress={sheet.onOpen}
        style={styles.button}>
        <Avatar name={user.displayName} />
      </Touchable>
      <Sheet
        title={t('navigation.account')}
        isOpen={sheet.isOpen}
        onClose={sheet.onClose}>
        <ProfileSummary />
        <RouteMenu routeNames={ACCOUNT_ROUTE_NAMES} onNavigate={sheet.onClose}>
          <SignOutRow />
        </RouteMenu>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {padding: 2, borderRadius: radii.pill},
});
