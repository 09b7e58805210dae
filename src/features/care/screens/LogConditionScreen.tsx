import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollViewInstance} from 'react-native';
import type {Plant} from '@frondlet/core/documents';
import {Card, NotFoundScreen} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {useRouteParams} from '../../../shared/hooks/useAppNavigation';
import {AttachmentFields} from '../components/AttachmentFields';
import {ConditionFields} from '../components/ConditionFields';
import {EntryFormScreen} from '../components/EntryFormScreen';
import {useConditionForm} from '../hooks/useConditionForm';

function ConditionForm({plant}: {plant: Plant}): ReactNode {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const form = useConditionForm(plant);

  function submitForm(): Promise<void> {
    // The only fields that can have an error are at the top.
    scrollRef.current?.scrollTo({y: 0});
    return form.submitForm();
  }

  return (
    <EntryFormScreen
      title={t('care.condition.title')}
      plant={plant}
      form={{...form, submitForm}}
      scrollRef={scrollRef}>
      <Card>
        <ConditionFields
          value={form.values}
          onChange={({plantRating, potRating}) =>
            form.changeValues({plantRating, potRating})
          }
          hasNote={false}
          errors={form.errors}
        />
      </Card>
      <Card>
        <AttachmentFields form={form} />
      </Card>
    </EntryFormScreen>
  );
}

export function LogConditionScreen(): ReactNode {
  const [{plantId}] = useRouteParams<'LogCondition'>();
  const plant = useDocument('plants', plantId);
  return plant ? (
    <ConditionForm key={plantId} plant={plant} />
  ) : (
    <NotFoundScreen />
  );
}
