import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Columns, Stack} from '../../../shared/components';
import {CustomerLocationField} from '../components/flow/CustomerLocationField';
import {EvidenceFields} from '../components/flow/EvidenceFields';
import {FlowLoader, type FlowFormProps} from '../components/flow/FlowLoader';
import {FlowStepForm} from '../components/flow/FlowStepForm';
import {ReturnDateField} from '../components/flow/ReturnDateField';
import {ReturnedRentalsFields} from '../components/flow/ReturnedRentalsFields';
import {OutPlantsField} from '../components/selection/OutPlantsField';
import {SignatureFields} from '../components/signature/SignatureFields';
import {useRentalFlow} from '../hooks/useRentalFlow';

function ReplacePlantForm({start}: FlowFormProps): ReactNode {
  const {t} = useTranslation();
  const flow = useRentalFlow(start);
  return (
    <FlowStepForm
      flow={flow}
      steps={[
        {
          title: t('rentals.replacePlant.oldStep'),
          icon: 'keyboard-return',
          missingItems: [
            ...flow.describeMissing('return', ['customer']),
            ...flow
              .describeMissing('return', ['plant', 'photo', 'condition'])
              .map(item => t('rentals.replacePlant.oldItem', {item})),
          ],
          content: (
            <Columns>
              <ReturnedRentalsFields
                flow={flow}
                label={t('rentals.replacePlant.oldPlant')}
                isSingle
              />
              <EvidenceFields flow={flow} side="return" />
            </Columns>
          ),
        },
        {
          title: t('rentals.replacePlant.newStep'),
          icon: 'sprout-outline',
          missingItems: [
            ...flow.describeMissing('out', ['availablePlants']),
            ...flow
              .describeMissing('out', ['plant', 'photo', 'condition'])
              .map(item => t('rentals.replacePlant.newItem', {item})),
          ],
          content: (
            <Columns>
              <OutPlantsField
                flow={flow}
                label={t('rentals.replacePlant.newPlant')}
                isSingle
              />
              <EvidenceFields flow={flow} side="out" />
            </Columns>
          ),
        },
        {
          title: t('rentals.signature.step'),
          icon: 'draw-pen',
          missingItems: flow.describeMissing('return', [
            'returnDate',
            'signerName',
            'signature',
          ]),
          content: (
            <Columns>
              <Stack gap="lg">
                <ReturnDateField flow={flow} />
                <CustomerLocationField flow={flow} />
                <Banner
                  tone="neutral"
                  message={t('rentals.replacePlant.terms')}
                />
              </Stack>
              <SignatureFields flow={flow} />
            </Columns>
          ),
        },
      ]}
    />
  );
}

export function ReplacePlantScreen(): ReactNode {
  return <FlowLoader kind="replacePlant" Form={ReplacePlantForm} />;
}
