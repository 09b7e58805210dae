import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton, InputBox} from '../../../shared/components';

interface CodeFieldProps {
  onSubmitText: (text: string) => void;
}

/** Takes focus at once for a keyboard-style scanner, and shows the soft keyboard only when touched. */
export function CodeField({onSubmitText}: CodeFieldProps): ReactNode {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [wasTouched, setWasTouched] = useState(false);

  function submitText(submittedText: string): void {
    setText('');
    if (submittedText.trim()) {
      onSubmitText(submittedText.trim());
    }
  }

  return (
    <View onTouchStart={() => setWasTouched(true)}>
      <InputBox
        aria-label={t('scanning.codeLabel')}
        placeholder={t('scanning.codePlaceholder')}
        icon="keyboard-outline"
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        showSoftInputOnFocus={wasTouched}
        enterKeyHint="go"
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        // A scanner's Enter can arrive before the state holds its last characters.
        onSubmitEditing={event => submitText(event.nativeEvent.text)}
        trailing={
          <IconButton
            icon="arrow-right"
            label={t('scanning.submitCode')}
            isDisabled={!text.trim()}
            onPress={() => submitText(text)}
          />
        }
      />
    </View>
  );
}
