import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {APP_NAME, APP_VERSION} from '../../../config/app.config';
import {
  AppText,
  BrandMark,
  Card,
  DetailRow,
  Row,
  Screen,
  Stack,
} from '../../../shared/components';
import {useSession} from '../../../shared/hooks/data';

export function AboutScreen(): ReactNode {
  const {t} = useTranslation();
  const {serverUrl} = useSession();
  return (
    <Screen title={t('navigation.items.About.label')} width="form">
      <Card>
        <Row gap="lg">
          <BrandMark size={64} />
          <Stack gap="xs" isFlexible>
            <AppText variant="heading">{APP_NAME}</AppText>
            <AppText variant="hint">
              {t('settings.about.version', {version: APP_VERSION})}
            </AppText>
          </Stack>
        </Row>
        <AppText>{t('settings.about.tagline')}</AppText>
        <DetailRow label={t('settings.about.server')} value={serverUrl} />
      </Card>
      <Card title={t('settings.about.credits')}>
        <AppText>{t('settings.about.geoNames')}</AppText>
        <AppText>{t('settings.about.openAddresses')}</AppText>
        <AppText>{t('settings.about.assets')}</AppText>
      </Card>
    </Screen>
  );
}
