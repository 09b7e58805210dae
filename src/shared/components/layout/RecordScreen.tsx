import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useIsDesktop} from '../../hooks/useIsDesktop';
import type {Action} from '../ui/Button';
import {ActionScreen} from './ActionScreen';
import {Row, Stack} from './Flex';
import type {ScreenProps} from './Screen';

interface RecordScreenProps extends Pick<ScreenProps, 'title' | 'subtitle'> {
  editLink?: Action['link'];
  /** The last one is the main action. */
  actions: Action[];
  notice?: ReactNode;
  /** The record's current state. */
  summary: ReactNode;
  details: ReactNode;
  /** Puts `details` above `summary` on a phone. */
  startsWithDetails?: boolean;
  history: ReactNode;
  administration: ReactNode;
}

/** A record's page: one column over an action bar on a phone, two columns under the actions on desktop. */
export function RecordScreen({
  editLink,
  actions,
  notice,
  summary,
  details,
  startsWithDetails,
  history,
  administration,
  ...screenProps
}: RecordScreenProps): ReactNode {
  const {t} = useTranslation();
  const editAction: Action | undefined = editLink && {
    label: t('common.edit'),
    icon: 'pencil-outline',
    link: editLink,
  };

  const isDesktop = useIsDesktop();
  return (
    <ActionScreen {...screenProps} editAction={editAction} actions={actions}>
      {notice}
      {isDesktop ? (
        <Row gap="xl" align="flex-start">
          <Stack gap="xl" isFlexible>
            {summary}
            {history}
          </Stack>
          <Stack gap="xl" style={styles.sidebar}>
            {details}
            {administration}
          </Stack>
        </Row>
      ) : (
        <>
          {startsWithDetails && details}
          {summary}
          {!startsWithDetails && details}
          {history}
          {administration}
        </>
      )}
    </ActionScreen>
  );
}

const styles = StyleSheet.create({
  sidebar: {width: 426, maxWidth: '42%'},
});
