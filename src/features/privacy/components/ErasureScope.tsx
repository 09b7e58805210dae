import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@frondlet/core/documents';
import type {ErasurePreview} from '@frondlet/core/privacy';
import {
  AppText,
  Card,
  Icon,
  Row,
  Stack,
  type IconName,
} from '../../../shared/components';
import {colors} from '../../../theme';

const COUNT_NAMES = [
  'rentalCount',
  'entryCount',
  'signatureCount',
  'photoCount',
] as const;

interface ErasureScopeProps extends Pick<DeletionRequest, 'subjectType'> {
  /** Replaces the general description of a customer's records with their counts. */
  preview?: ErasurePreview;
}

interface ScopeCardProps {
  title: string;
  icon: IconName;
  color: string;
  lines: string[];
}

function ScopeCard({title, icon, color, lines}: ScopeCardProps): ReactNode {
  return (
    <Card title={title}>
      {lines.map(line => (
        <Row key={line} align="flex-start">
          <Icon name={icon} size={20} color={color} />
          <Stack isFlexible>
            <AppText>{line}</AppText>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

export function ErasureScope({
  subjectType,
  preview,
}: ErasureScopeProps): ReactNode {
  const {t} = useTranslation();
  const recordLines =
    preview && subjectType === 'customer'
      ? COUNT_NAMES.filter(name => preview[name] > 0).map(name =>
          t(`privacy.scope.${name}`, {count: preview[name]}),
        )
      : [t(`privacy.scope.${subjectType}.records`)];
  return (
    <>
      <ScopeCard
        title={t('privacy.scope.erased')}
        icon="close"
        color={colors.danger}
        lines={[
          t(`privacy.scope.${subjectType}.identity`),
          ...recordLines,
          t('privacy.scope.copies'),
        ]}
      />
      <ScopeCard
        title={t('privacy.scope.kept')}
        icon="check"
        color={colors.primary}
        lines={[
          t(`privacy.scope.${subjectType}.kept`),
          t('privacy.scope.otherNotes'),
        ]}
      />
    </>
  );
}
