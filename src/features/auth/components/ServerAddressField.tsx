import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Icon,
  Row,
  Stack,
  TextField,
} from '../../../shared/components';
import {getServerHost} from '../auth.utils';
import type {ServerAddress} from '../hooks/useServerAddress';

interface ServerAddressFieldProps {
  address: ServerAddress;
}

export function ServerAddressField({
  address: {isEditable, serverUrl = '', text, errorText, setText},
}: ServerAddressFieldProps): ReactNode {
  const {t} = useTranslation();
  if (!isEditable) {
    return null;
  }
  if (text !== undefined) {
    return (
      <TextField
        label={t('auth.server.label')}
        hint={t('auth.server.hint')}
        inputType="url"
        placeholder="https://"
        value={text}
        error={errorText}
        onChangeText={setText}
      />
    );
  }
  return (
    <Row>
      <Icon name="lock-outline" size={16} />
      <Stack isFlexible>
        <AppText variant="hint" numberOfLines={1}>
          {t('auth.server.current', {host: getServerHost(serverUrl)})}
        </AppText>
      </Stack>
      <Button
        variant="text"
        size="compact"
        label={t('auth.server.change')}
        accessibilityLabel={t('auth.server.changeLabel')}
        onPress={() => setText(serverUrl)}
      />
    </Row>
  );
}
