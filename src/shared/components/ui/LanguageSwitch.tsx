import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '@frondlet/core/documents';
import {LANGUAGE_NAMES} from '../../../i18n/language.service';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useLanguage} from '../../hooks/useLanguage';
import {useToast} from '../../hooks/useToast';
import {OptionRow} from '../lists/OptionRow';
import {Sheet} from '../overlays/Sheet';
import {Stack} from '../layout/Flex';
import {Button} from './Button';
import {MenuRow} from './Menu';

interface LanguageSwitchProps {
  variant?: 'button' | 'menuRow';
}

export function LanguageSwitch({
  variant = 'button',
}: LanguageSwitchProps): ReactNode {
  const {t} = useTranslation();
  const {language, changeLanguage} = useLanguage();
  const showToast = useToast();
  const sheet = useDisclosure();
  const title = t('common.language');
  const languageName = LANGUAGE_NAMES[language];
  return (
    <>
      {variant === 'menuRow' ? (
        <MenuRow
          icon="translate"
          label={title}
          description={languageName}
          onPress={sheet.onOpen}
        />
      ) : (
        <Button
          variant="text"
          size="compact"
          icon="translate"
          label={languageName}
          accessibilityLabel={`${title}: ${languageName}`}
          onPress={sheet.onOpen}
        />
      )}
      <Sheet title={title} isOpen={sheet.isOpen} onClose={sheet.onClose}>
        <Stack gap="xs">
          {LANGUAGES.map(option => (
            <OptionRow
              key={option}
              label={LANGUAGE_NAMES[option]}
              isSelected={option === language}
              onPress={() => {
                sheet.onClose();
                changeLanguage(option).catch(() =>
                  showToast(t('common.languageFailed'), 'danger'),
                );
              }}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
