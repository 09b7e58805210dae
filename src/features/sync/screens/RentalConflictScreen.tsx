import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Columns,
  EmptyState,
  MissingRecordScreen,
  Screen,
  Stack,
} from '../../../shared/components';
import {
  useDocument,
  useHistoryDocument,
  type RentalSummary,
} from '../../../shared/hooks/data';
import {
  useAppNavigation,
  useRouteParams,
} from '../../../shared/hooks/useAppNavigation';
import {useErrorText} from '../../../shared/hooks/useErrorText';
import {ConflictingRentalCard} from '../components/ConflictingRentalCard';
import {ResolutionCard} from '../components/ResolutionCard';
import {useRentalConflict} from '../hooks/useRentalConflict';

interface OpenConflictProps {
  rental: RentalSummary;
}

function OpenConflict({rental}: OpenConflictProps): ReactNode {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const conflict = useRentalConflict(rental);
  return (
    <>
      <Banner
        tone="danger"
        title={getErrorText({code: rental.conflictReason})}
        message={t('sync.conflict.explanation')}
      />
      <Columns>
        <Stack gap="lg">
          <ConflictingRentalCard
            title={t('sync.conflict.draftHeading')}
            rental={rental}
          />
          {conflict.otherRental && (
            <ConflictingRentalCard
              title={t('sync.conflict.otherHeading')}
              rental={conflict.otherRental}
            />
          )}
        </Stack>
        <Stack>
          {conflict.canResolve ? (
            <ResolutionCard
              conflict={conflict}
              isReturned={rental.returnSignature !== undefined}
            />
          ) : (
            <Banner tone="neutral" message={t('sync.conflict.notPermitted')} />
          )}
        </Stack>
      </Columns>
    </>
  );
}

export function RentalConflictScreen(): ReactNode {
  const {t} = useTranslation();
  const {returnTo} = useAppNavigation();
  const [{rentalId}] = useRouteParams<'RentalConflict'>();
  const result = useHistoryDocument('rentals', rentalId);
  const plant = useDocument('plants', result.document?.plantId);
  const title = t('sync.conflict.title');

  if (result.status !== 'ready') {
    return <MissingRecordScreen title={title} result={result} />;
  }

  const rental = result.document;
  return (
    <Screen title={title} subtitle={plant?.code}>
      {rental.conflictReason ? (
        <OpenConflict rental={rental} />
      ) : (
        <EmptyState
          icon="check-circle-outline"
          title={t('sync.conflict.resolved')}
          hint={t(`sync.conflict.outcome.${rental.state}`)}
          action={{
            label: t('sync.conflict.openRental'),
            onPress: () => returnTo({name: 'RentalDetail', params: {rentalId}}),
          }}
        />
      )}
    </Screen>
  );
}
