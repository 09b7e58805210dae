import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '@frondlet/core/limits';
import {
  AppText,
  Banner,
  ButtonBar,
  CardList,
  InputBox,
  ModalPanel,
  Row,
  Stack,
} from '../../../../shared/components';
import {useDocument} from '../../../../shared/hooks/data';
import {joinMetadata} from '../../../../shared/utils/metadata.utils';
import type {OutPlant, PlantTerms} from '../../flow.types';
import type {ChangeDetails} from '../../hooks/useFlowForm';
import type {RentalFlow} from '../../hooks/useRentalFlow';
import {changePlantTerms, hasInvalidRate} from '../../utils/flowDetails.utils';

const ROW_HEIGHT = 78;

interface PlantTermsRowProps {
  outPlant: OutPlant;
  currency: string;
  changeDetails: ChangeDetails;
}

const PlantTermsRow = memo(function PlantTermsInputs({
  outPlant,
  currency,
  changeDetails,
}: PlantTermsRowProps): ReactNode {
  const {t} = useTranslation();
  const plant = useDocument('plants', outPlant.plantId);
  const species = useDocument('species', plant?.speciesId);
  const code = plant?.code;

  function changeTerms(terms: Partial<PlantTerms>): void {
    changeDetails(details =>
      changePlantTerms(details, terms, outPlant.plantId),
    );
  }

  return (
    <Stack gap="xs" isFlexible>
      <AppText variant="label" numberOfLines={1}>
        {joinMetadata([code, species?.commonName])}
      </AppText>
      <Row>
        <View style={styles.rate}>
          <InputBox
            aria-label={t('rentals.terms.rateOf', {code})}
            placeholder={t('rentals.terms.ratePlaceholder')}
            inputMode="decimal"
            suffix={currency}
            value={outPlant.dailyRate}
            onChangeText={dailyRate => changeTerms({dailyRate})}
            isInvalid={hasInvalidRate(outPlant)}
          />
        </View>
        <Stack isFlexible>
          <InputBox
            aria-label={t('rentals.terms.placementOf', {code})}
            placeholder={t('rentals.fields.placement')}
            maxLength={LIMITS.nameLength}
            value={outPlant.placement}
            onChangeText={placement => changeTerms({placement})}
          />
        </Stack>
      </Row>
    </Stack>
  );
});

interface PlantTermsPanelProps {
  flow: RentalFlow;
  onClose: () => void;
}

export function PlantTermsPanel({
  flow: {values, references, changeDetails},
  onClose,
}: PlantTermsPanelProps): ReactNode {
  const {t} = useTranslation();
  const {outPlants} = values.details;
  return (
    <ModalPanel
      title={t('rentals.terms.perPlant')}
      isOpen
      onClose={onClose}
      footer={
        <>
          {outPlants.some(hasInvalidRate) && (
            <Banner
              tone="danger"
              message={t('validation.reasons.invalidMoney')}
            />
          )}
          <ButtonBar buttons={[{label: t('common.done'), onPress: onClose}]} />
        </>
      }>
      <CardList
        items={outPlants}
        getItemKey={outPlant => outPlant.plantId}
        itemHeight={ROW_HEIGHT}
        renderItem={outPlant => (
          <PlantTermsRow
            outPlant={outPlant}
            currency={references.organisation.currency}
            changeDetails={changeDetails}
          />
        )}
      />
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  rate: {width: 132},
});
