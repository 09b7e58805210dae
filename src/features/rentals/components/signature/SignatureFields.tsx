import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LIMITS} from '@frondlet/core/limits';
import {
  AppText,
  Banner,
  Button,
  Field,
  Row,
  Stack,
  TextField,
} from '../../../../shared/components';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {SignaturePad} from './SignaturePad';
import {SignatureSummary} from './SignatureSummary';

export function SignatureFields({flow}: {flow: RentalFlow}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {values, validSignature} = flow;
  // A long summary must not delay typing in the fields that it reflects.
  const displayedLines = useDeferredValue(flow.lines);

  // iOS would take a stroke from left to right for its back gesture.
  useEffect(() => {
    navigation.setOptions({gestureEnabled: false});
    return () => navigation.setOptions({gestureEnabled: true});
  }, [navigation]);

  return (
    <Stack gap="lg">
      <SignatureSummary lines={displayedLines} />
      <TextField
        label={t('rentals.signature.signerName')}
        value={values.signerName}
        onChangeText={flow.changeSignerName}
        maxLength={LIMITS.nameLength}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field label={t('rentals.signature.label')}>
        <SignaturePad
          svgPath={validSignature?.svgPath ?? ''}
          onChange={flow.changeSignaturePath}
          isDisabled={!flow.canSign}
        />
        {values.signature && !validSignature ? (
          <Banner tone="warning" message={t('rentals.signature.outdated')} />
        ) : (
          <Row gap="md">
            <Stack isFlexible>
              <AppText variant="hint">
                {t('rentals.signature.declaration')}
              </AppText>
            </Stack>
            <Button
              variant="secondary"
              size="compact"
              icon="eraser"
              label={t('rentals.signature.clear')}
              onPress={() => flow.changeSignaturePath('')}
            />
          </Row>
        )}
      </Field>
    </Stack>
  );
}
