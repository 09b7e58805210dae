import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../shared/components';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';

export function SignInButton({
  variant = 'text',
}: Pick<ButtonProps, 'variant'>): ReactNode {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  return (
    <Button
      variant={variant}
      label={t('account.goToSignIn')}
      onPress={() => returnTo({name: 'SignIn'})}
    />
  );
}
