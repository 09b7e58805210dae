import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns, Stack, type FormStep} from '../../../shared/components';
import {CustomerLocationField} from '../components/flow/CustomerLocationField';
import {EvidenceFields} from '../components/flow/EvidenceFields';
import {FlowLoader, type FlowFormProps} from '../components/flow/FlowLoader';
import {FlowStepForm} from '../components/flow/FlowStepForm';
import {ReturnDateField} from '../components/flow/ReturnDateField';
import {ReturnedRentalsFields} from '../components/flow/ReturnedRentalsFields';
import {SignatureFields} from '../components/signature/SignatureFields';
import {useRentalFlow} from '../hooks/useRentalFlow';

function ReturnRentalForm({start}: FlowFormProps): ReactNode {
  const {t} = useTranslation();
  const flow = useRentalFlow(start);
  const {isRentalFixed} = flow.values.details;
  const rentals = (
    <ReturnedRentalsFields
      flow={flow}
      label={t('rentals.returnRental.plants')}
    />
  );
  const selectionStep: FormStep = {
    title: t('domain.collection.plants'),
    icon: 'sprout-outline',
    missingItems: flow.describeMissing('return', ['customer', 'plant']),
    content: rentals,
  };
  const returnStep: FormStep = {
    title: t('domain.rentalSide.return'),
    icon: 'draw-pen',
    missingItems: [
      ...(isRentalFixed ? selectionStep.missingItems : []),
      ...flow.describeMissing('return', [
        'returnDate',
        'photo',
        'condition',
        'signerName',
        'signature',
      ]),
    ],
    content: (
      <Columns>
        <Stack gap="lg">
          <ReturnDateField flow={flow} />
          <EvidenceFields flow={flow} side="return" />
          <CustomerLocationField flow={flow} />
        </Stack>
        <SignatureFields flow={flow} />
      </Columns>
    ),
  };
  return (
    <FlowStepForm
      flow={flow}
      summary={isRentalFixed && rentals}
      steps={isRentalFixed ? [returnStep] : [selectionStep, returnStep]}
    />
  );
}

export function ReturnRentalScreen(): ReactNode {
  return <FlowLoader kind="returnRental" Form={ReturnRentalForm} />;
}
