import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Plant} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {
  AppText,
  Box,
  CheckboxIcon,
  CodeText,
  Icon,
  IconButton,
  memoizeControl,
  StatusChip,
  Touchable,
} from '../../../shared/components';
import {useDocument} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {colors, radii, spacing} from '../../../theme';
import {formatLocation} from '../../location/location.utils';
import {PlantThumbnail} from '../../plants/components/PlantThumbnail';
import type {CareVisit} from '../hooks/useCareVisit';
import type {VisitPlant} from '../utils/visitPlants.utils';

export const VISIT_ROW_HEIGHT = 56;

interface VisitGroupRowProps {
  visit: CareVisit;
  groupPlants: readonly VisitPlant[];
}

interface VisitPlantRowProps {
  visit: CareVisit;
  visitPlant: VisitPlant;
  onOpenDetails: () => void;
}

interface VisitPlantCardProps {
  plant: Plant;
  detailsText: string;
  isChecked: boolean;
  isDue: boolean;
  isDoneToday: boolean;
  onToggle: () => void;
  onOpenDetails: () => void;
}

/** The heading of an address and placement, which selects or deselects all its plants. */
export function VisitGroupRow({
  visit,
  groupPlants,
}: VisitGroupRowProps): ReactNode {
  const {t} = useTranslation();
  const rental = groupPlants[0]?.rental;
  const address = formatLocation(rental?.deliveryLocation, t);
  const title = rental
    ? (rental.placement ?? address ?? t('care.visit.noAddress'))
    : t('care.visit.collected');
  const selectedCount = groupPlants.filter(({plant}) =>
    visit.selectedIds.has(plant.id),
  ).length;
  const isChecked = selectedCount === groupPlants.length;
  const isMixed = selectedCount > 0 && !isChecked;
  const isAtLimit = visit.selectedIds.size >= LIMITS.plantsPerAction;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isMixed ? 'mixed' : isChecked}
      onPress={() =>
        isChecked || (isMixed && isAtLimit)
          ? visit.deselectPlants(groupPlants)
          : visit.selectPlants(groupPlants)
      }
      style={[styles.toggle, styles.group]}>
      {isMixed ? (
        <Icon name="minus-box" size={24} color={colors.primary} />
      ) : (
        <CheckboxIcon isChecked={isChecked} />
      )}
      <Box style={styles.text}>
        <AppText variant="sectionLabel" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="metadata" numberOfLines={1}>
          {joinMetadata([
            t('domain.plantCount', {count: groupPlants.length}),
            rental?.placement && address,
          ])}
        </AppText>
      </Box>
    </Touchable>
  );
}

const VisitPlantCard = memoizeControl(function VisitPlantCardView({
  plant,
  detailsText,
  isChecked,
  isDue,
  isDoneToday,
  onToggle,
  onOpenDetails,
}: VisitPlantCardProps): ReactNode {
  const {t} = useTranslation();
  const species = useDocument('species', plant.speciesId);
  return (
    <Box style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.toggle}>
        <CheckboxIcon isChecked={isChecked} />
        <PlantThumbnail plant={plant} />
        <Box style={styles.text}>
          <CodeText code={plant.code} />
          <AppText
            variant={detailsText ? 'chip' : 'metadata'}
            color={detailsText ? colors.primary : undefined}
            numberOfLines={1}>
            {detailsText || species?.commonName}
          </AppText>
        </Box>
        {isDue && <StatusChip tone="warning" label={t('care.visit.due')} />}
        {isDoneToday && (
          <StatusChip tone="success" label={t('care.visit.doneToday')} />
        )}
      </Touchable>
      <IconButton
        icon={detailsText ? 'note-edit' : 'note-plus-outline'}
        label={t('care.visit.openDetails', {code: plant.code})}
        onPress={onOpenDetails}
      />
    </Box>
  );
});

export function VisitPlantRow({
  visit,
  visitPlant,
  onOpenDetails,
}: VisitPlantRowProps): ReactNode {
  const {t} = useTranslation();
  const {today} = visit;
  const {plant} = visitPlant;
  const isChecked = visit.selectedIds.has(plant.id);
  const schedule = visit.schedulesByPlantId.get(plant.id);
  const {
    plantRating,
    note,
    photoIds = [],
  } = visit.form.values.detailsByPlantId[plant.id] ?? {};
  const detailsText = joinMetadata([
    plantRating && t(`domain.plantRating.${plantRating}`),
    photoIds.length > 0 && t('photos.count', {count: photoIds.length}),
    note?.trim(),
  ]);
  return (
    <VisitPlantCard
      plant={plant}
      detailsText={detailsText}
      isChecked={isChecked}
      isDue={schedule !== undefined && schedule.dueDate <= today}
      isDoneToday={schedule?.lastCareDate === today}
      onToggle={() =>
        isChecked
          ? visit.deselectPlants([visitPlant])
          : visit.selectPlants([visitPlant])
      }
      onOpenDetails={onOpenDetails}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  toggle: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  group: {marginTop: spacing.md, marginLeft: 1},
  text: {flex: 1, gap: 2},
});
