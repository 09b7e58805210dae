import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  EmptyState,
  IconTile,
  ListCard,
  Screen,
  SkeletonList,
  type Action,
} from '../../../shared/components';
import {useSyncStatus} from '../../../shared/hooks/data';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {RequestStateChip} from '../components/RequestStateChip';
import {useDeletionRequests} from '../hooks/useDeletionRequests';
import {FirstSyncProgress} from '../../sync/components/FirstSyncProgress';

const SUBJECT_ICONS = {customer: 'domain', user: 'account-outline'} as const;
const CREATE_ACTION = {
  icon: 'plus',
  link: {name: 'RequestDeletion', params: {subjectType: 'customer'}},
} as const satisfies Partial<Action>;

export function DeletionRequestListScreen(): ReactNode {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const requests = useDeletionRequests();
  const isFirstSyncRunning = useSyncStatus(status => Boolean(status.firstSync));
  return (
    <Screen
      title={t('navigation.items.DeletionRequestList.label')}
      action={{
        ...CREATE_ACTION,
        label: t('common.add'),
        accessibilityLabel: t('privacy.add'),
      }}
      isScrollable={false}>
      <CardList
        items={requests}
        getItemKey={({id}) => id}
        renderItem={({id, subjectType, subjectName, state, createdAt}) => (
          <ListCard
            leading={
              <IconTile
                icon={SUBJECT_ICONS[subjectType]}
                tone={state === 'open' ? 'primary' : 'neutral'}
              />
            }
            title={subjectName}
            metadata={[
              t(`privacy.subjectType.${subjectType}`),
              formatDateTime(createdAt),
            ]}
            trailing={<RequestStateChip state={state} />}
            link={{name: 'DeletionRequestDetail', params: {requestId: id}}}
          />
        )}
        header={isFirstSyncRunning && <FirstSyncProgress />}
        emptyState={
          isFirstSyncRunning ? (
            <SkeletonList />
          ) : (
            <EmptyState
              icon="shield-check-outline"
              title={t('privacy.empty.title')}
              hint={t('privacy.empty.hint')}
              action={{...CREATE_ACTION, label: t('privacy.add')}}
            />
          )
        }
      />
    </Screen>
  );
}
