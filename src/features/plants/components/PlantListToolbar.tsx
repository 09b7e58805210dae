import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PLANT_STATUSES} from '@frondlet/core/documents';
import {
  Button,
  ChoiceField,
  IconButton,
  ListToolbar,
  Pill,
  Row,
  SearchField,
  SortField,
  Stack,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {PrintLabelsButton} from '../../labels/components/PrintLabelsButton';
import {SpeciesPickerField} from '../../species/components/SpeciesPickerField';
import type {PlantList} from '../hooks/usePlantList';
import {PLANT_SORT_KEYS} from '../utils/plantQuery.utils';

interface PlantListToolbarProps {
  list: PlantList;
}

function PlantFilterFields({
  list: {query, changeQuery},
}: PlantListToolbarProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ChoiceField
        label={t('plants.fields.status')}
        options={[
          {value: 'all', label: t('common.all')},
          ...PLANT_STATUSES.map(status => ({
            value: status,
            label: t(`domain.plantStatus.${status}`),
          })),
        ]}
        value={query.status ?? 'all'}
        onSelect={status =>
          changeQuery({status: status === 'all' ? undefined : status})
        }
      />
      <SpeciesPickerField
        value={query.speciesId}
        onChange={speciesId => changeQuery({speciesId})}
        placeholder={t('common.all')}
        isClearable
      />
      <SortField
        options={PLANT_SORT_KEYS.map(key => ({
          value: key,
          label: t(`plants.fields.${key}`),
        }))}
        value={{key: query.sort ?? 'code', order: query.order ?? 'asc'}}
        onChange={({key, order}) => changeQuery({sort: key, order})}
      />
    </>
  );
}

export function PlantListToolbar({list}: PlantListToolbarProps): ReactNode {
  const {t} = useTranslation();
  const {speciesId, customerId} = list.query;
  const plantIds = useMemo(
    () => list.plants.map(plant => plant.id),
    [list.plants],
  );
  const filterLabels = {
    status: joinMetadata(
      list.statuses.map(status => t(`domain.plantStatus.${status}`)),
    ),
    plantRating: joinMetadata(
      list.plantRatings.map(rating => t(`domain.plantRating.${rating}`)),
    ),
    speciesId: useDocument('species', speciesId)?.commonName,
    customerId: useDocument('customers', customerId)?.name,
  };
  const filterPills = Object.entries(filterLabels).flatMap(([name, label]) =>
    label ? (
      <Pill
        key={name}
        label={label}
        accessibilityLabel={t('plants.list.removeFilter', {label})}
        trailingIcon="close"
        isSelected
        onPress={() => list.changeQuery({[name]: undefined})}
      />
    ) : (
      []
    ),
  );

  return (
    <Stack gap="xs">
      <Row>
        <Stack isFlexible>
          <SearchField
            label={t('plants.list.search')}
            value={list.searchText}
            onChangeText={list.setSearchText}
            onSubmitEditing={list.submitSearch}
            trailing={
              list.searchText === '' && (
                <IconButton
                  icon="qrcode-scan"
                  label={t('navigation.items.ScanPlant.label')}
                  link={{name: 'ScanPlant'}}
                />
              )
            }
          />
        </Stack>
        <Button
          variant="tinted"
          icon="plus"
          label={t('common.add')}
          accessibilityLabel={t('plants.add')}
          link={{name: 'PlantCreate'}}
        />
      </Row>
      <ListToolbar
        pills={filterPills.length > 0 && filterPills}
        countText={t('domain.plantCount', {count: list.plants.length})}
        accessory={<PrintLabelsButton variant="icon" selection={{plantIds}} />}
        filterSheet={{
          content: <PlantFilterFields list={list} />,
          activeCount: filterPills.length,
          onReset: list.resetQuery,
        }}
      />
    </Stack>
  );
}
