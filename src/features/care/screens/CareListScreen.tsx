import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ViewSwitch} from '../../../shared/components';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {CareDueList} from '../components/CareDueList';
import {CareEntryList} from '../components/CareEntryList';

export function CareListScreen(): ReactNode {
  const {t} = useTranslation();
  const [params, setParams] = useRouteParams<'CareList'>();
  const view = params.view === 'entries' ? 'entries' : 'due';
  return (
    <Screen title={t('care.title')} isTopLevel isScrollable={false}>
      <ViewSwitch
        options={[
          {
            value: 'due',
            label: t('care.due.title'),
            icon: 'calendar-clock-outline',
          },
          {value: 'entries', label: t('care.entries.title'), icon: 'history'},
        ]}
        value={view}
        onSelect={selectedView => setParams({view: selectedView})}
      />
      {view === 'due' ? <CareDueList /> : <CareEntryList />}
    </Screen>
  );
}
