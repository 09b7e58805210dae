import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import type {RecordFormActions} from '../../hooks/useRecordForm';
import {ButtonBar} from '../layout/ButtonBar';
import {Card} from '../layout/Card';
import {Screen} from '../layout/Screen';
import {OverlayContent} from '../overlays/OverlayContent';
import {OverlayFooter} from '../overlays/OverlayFooter';
import {ErrorBanner} from '../ui/ErrorBanner';
import type {InlineFormProps} from './PickerField';
import {RestoredInputBanner} from './RestoredInputBanner';

interface RecordFormProps {
  form: RecordFormActions;
  onCancel: () => void;
}

interface RecordFormScreenProps {
  title: string;
  form: RecordFormActions;
  /** Shown below the form. */
  relatedActions?: ReactNode;
  children: ReactNode;
}

interface InlineRecordFormProps
  extends RecordFormProps, Pick<InlineFormProps, 'onDirtyChange'> {
  children: ReactNode;
}

function RecordFormFooter({form, onCancel}: RecordFormProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ErrorBanner message={form.errorText} />
      <ButtonBar
        buttons={[
          {label: t('common.cancel'), onPress: onCancel},
          {
            label: t('common.save'),
            isLoading: form.isSaving,
            onPress: form.submitForm,
          },
        ]}
      />
    </>
  );
}

/** The screen around the fields of a useRecordForm form. On desktop its buttons follow the fields. */
export function RecordFormScreen({
  title,
  form,
  relatedActions,
  children,
}: RecordFormScreenProps): ReactNode {
  const {goBack} = useAppNavigation();
  const isDesktop = useIsDesktop();
  const footer = <RecordFormFooter form={form} onCancel={goBack} />;
  return (
    <Screen title={title} width="form" footer={!isDesktop && footer}>
      <RestoredInputBanner onDiscard={form.discardRestoredInput} />
      <Card style={isDesktop && styles.desktopCard}>
        {children}
        {isDesktop && footer}
      </Card>
      {relatedActions}
    </Screen>
  );
}

/** The same fields inside a PickerField's panel. */
export function InlineRecordForm({
  form,
  onCancel,
  onDirtyChange,
  children,
}: InlineRecordFormProps): ReactNode {
  const {hasChanges} = form;
  useEffect(() => onDirtyChange(hasChanges), [hasChanges, onDirtyChange]);
  return (
    <>
      <OverlayContent>{children}</OverlayContent>
      <OverlayFooter>
        <RecordFormFooter form={form} onCancel={onCancel} />
      </OverlayFooter>
    </>
  );
}

const styles = StyleSheet.create({
  desktopCard: {gap: spacing.xxl, padding: spacing.xxl},
});
