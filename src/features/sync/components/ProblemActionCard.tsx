import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ErrorBanner,
  IconTile,
  Row,
  Stack,
  StatusChip,
} from '../../../shared/components';
import type {OutboxAction} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {ACTION_ICONS} from '../action.utils';
import {useProblemAction} from '../hooks/useProblemAction';

interface ProblemActionCardProps {
  action: OutboxAction;
}

export function ProblemActionCard({action}: ProblemActionCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {subjects, statusLabel, tone, explanation, errorText, buttons} =
    useProblemAction(action);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={ACTION_ICONS[action.kind]} tone={tone} />
        <Stack gap="xs" isFlexible>
          <AppText variant="itemTitle" numberOfLines={2}>
            {joinMetadata([t(`sync.kind.${action.kind}`), subjects])}
          </AppText>
          <AppText variant="metadata">{formatDateTime(action.savedAt)}</AppText>
        </Stack>
        <StatusChip label={statusLabel} tone={tone} />
      </Row>
      <AppText variant="cell">{explanation}</AppText>
      <ErrorBanner message={errorText} />
      <Row isWrapping>
        {buttons.map(button => (
          <Button
            key={button.label}
            variant="secondary"
            size="compact"
            {...button}
          />
        ))}
      </Row>
    </Card>
  );
}
