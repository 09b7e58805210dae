import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerUrl, useSessionActions} from '../../../shared/hooks/data';

export interface ServerAddress {
  isEditable: boolean;
  serverUrl?: string;
  /** The field's content; absent while the stored address is only displayed. */
  text?: string;
  errorText?: string;
  setText: (text: string) => void;
  /** Call before a request. Resolves false when the field shows an error. */
  saveAddress: () => Promise<boolean>;
}

/** The phone's server address setting, for any form outside a session. */
export function useServerAddress(): ServerAddress {
  const {t} = useTranslation();
  const {serverUrl, isEditable} = useServerUrl();
  const {setServerUrl} = useSessionActions();
  const [typedText, setText] = useState<string>();
  const [errorText, setErrorText] = useState<string>();
  const text = typedText ?? (serverUrl ? undefined : '');

  async function saveAddress(): Promise<boolean> {
    const result = text === undefined ? 'saved' : await setServerUrl(text);
    const errorTexts = {
      saved: undefined,
      insecure: t('errors.insecure_url'),
      invalid: t('auth.server.invalid'),
    };
    setErrorText(errorTexts[result]);
    return result === 'saved';
  }

  return {isEditable, serverUrl, text, errorText, setText, saveAddress};
}
