import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BrandedScreen, Button, ErrorBanner} from '../../../shared/components';
import {useSessionActions, useSessionState} from '../../../shared/hooks/data';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {useAsyncAction} from '../../../shared/hooks/useAsyncAction';

/** Asks to sign out first when a mailed link is opened in a browser that has a session. */
export function SignedOutGuard({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation();
  const {status} = useSessionState();
  const session = useSessionActions();
  const {goBack} = useAppNavigation();
  const {runAction, isRunning, errorText} = useAsyncAction(() =>
    session.signOut(),
  );
  if (status === 'signedOut' && !isRunning) {
    return children;
  }
  return (
    <BrandedScreen
      title={t('account.signedIn.title')}
      subtitle={t('account.signedIn.message')}>
      <ErrorBanner message={errorText} />
      <Button
        label={t('account.signedIn.signOut')}
        isLoading={isRunning}
        onPress={runAction}
      />
      <Button
        variant="text"
        label={t('account.signedIn.stay')}
        onPress={goBack}
      />
    </BrandedScreen>
  );
}
