import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../../shared/components';
import {CustomerPickerField} from '../../customers/components/CustomerPickerField';
import {EvidenceFields} from '../components/flow/EvidenceFields';
import {FlowLoader, type FlowFormProps} from '../components/flow/FlowLoader';
import {FlowStepForm} from '../components/flow/FlowStepForm';
import {TermsFields} from '../components/flow/TermsFields';
import {OutPlantsField} from '../components/selection/OutPlantsField';
import {SignatureFields} from '../components/signature/SignatureFields';
import {useRentalFlow} from '../hooks/useRentalFlow';
import {hasInvalidRate} from '../utils/flowDetails.utils';

function RentOutForm({start}: FlowFormProps): ReactNode {
  const {t} = useTranslation();
  const flow = useRentalFlow(start);
  const {customerId, outPlants} = flow.values.details;
  return (
    <FlowStepForm
      flow={flow}
      secondaryAction={{
        label: t('rentals.draft.save'),
        isDisabled:
          outPlants.length === 0 ||
          outPlants.some(hasInvalidRate) ||
          flow.isStoringPhotos,
        onPress: flow.saveAsDraft,
      }}
      steps={[
        {
          title: t('rentals.fields.customer'),
          icon: 'office-building-outline',
          missingItems: flow.describeMissing('out', [
            'customer',
            'plant',
            'availablePlants',
          ]),
          content: (
            <Columns>
              <CustomerPickerField
                value={customerId}
                onChange={id => flow.changeDetails({customerId: id})}
              />
              <OutPlantsField
                flow={flow}
                label={t('domain.collection.plants')}
              />
            </Columns>
          ),
        },
        {
          title: t('rentals.rentOut.termsStep'),
          icon: 'calendar-range',
          missingItems: flow.describeMissing('out', [
            'startDate',
            'plannedReturnDate',
            'dailyRate',
          ]),
          content: <TermsFields flow={flow} />,
        },
        {
          title: t('domain.rentalSide.out'),
          icon: 'draw-pen',
          missingItems: flow.describeMissing('out', [
            'photo',
            'condition',
            'signerName',
            'signature',
          ]),
          content: (
            <Columns>
              <EvidenceFields flow={flow} side="out" />
              <SignatureFields flow={flow} />
            </Columns>
          ),
        },
      ]}
    />
  );
}

export function RentOutScreen(): ReactNode {
  return <FlowLoader kind="rentOut" Form={RentOutForm} />;
}
