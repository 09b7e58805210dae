import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createCareScheduler,
  type CareDueSources,
  type CareSchedule,
} from '@frondlet/core/care';
import type {CalendarDate} from '@frondlet/core/dates';
import type {Plant} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import {createSearchKey} from '@frondlet/core/text';
import {useCollection, useToday} from '../../../shared/hooks/data';
import {splitSearchTerms} from '../../../shared/utils/textIndex.utils';
import {useResolveScannedPlant} from '../../scanning/hooks/useResolveScannedPlant';
import type {ScanFeedback} from '../../scanning/scanning.types';
import type {PlantDetails} from '../care.types';
import {
  addTargets,
  createVisitRows,
  includeCollectedPlants,
  listVisitPlants,
  preselectTargets,
  type VisitPlant,
  type VisitRow,
} from '../utils/visitPlants.utils';
import {useCareForm, type CareForm} from './useCareForm';

export interface CareVisit {
  form: CareForm;
  today: CalendarDate;
  visitPlants: VisitPlant[];
  /** The headings and plants that match `searchText`. */
  rows: VisitRow[];
  schedulesByPlantId: ReadonlyMap<string, CareSchedule | undefined>;
  selectedIds: ReadonlySet<string>;
  /** The outcome of a submitted code, or of a selection that reached the limit. */
  feedback: ScanFeedback | undefined;
  searchText: string;
  setSearchText: (searchText: string) => void;
  /** Selects the plant whose code or label `text` is. */
  submitSearch: (text: string) => void;
  /** Returns false when the limit left out some of `visitPlants`. */
  selectPlants: (visitPlants: readonly VisitPlant[]) => boolean;
  deselectPlants: (visitPlants: readonly VisitPlant[]) => void;
  scanPlant: (plant: Plant) => ScanFeedback;
  changePlantDetails: (plantId: string, changes: PlantDetails) => void;
}

export function useCareVisit(
  customerId: string,
  dueSources: CareDueSources,
): CareVisit {
  const {t} = useTranslation();
  const today = useToday();
  const resolveScannedPlant = useResolveScannedPlant();
  const plants = useCollection('plants');
  const species = useCollection('species');
  const openRentals = useCollection('openRentals');
  const [searchText, setSearchText] = useState('');
  const [feedback, setFeedback] = useState<ScanFeedback>();
  const rentedPlants = useMemo(
    () => listVisitPlants(customerId, {plants, openRentals}),
    [customerId, plants, openRentals],
  );
  const schedulesByPlantId = useMemo(() => {
    const getCareSchedule = createCareScheduler(dueSources);
    return new Map(
      rentedPlants.map(({plant, rental}) => [
        plant.id,
        rental && getCareSchedule(rental),
      ]),
    );
  }, [rentedPlants, dueSources]);
  const form = useCareForm({
    subject: {customerId},
    getInitialTargets: () =>
      preselectTargets(rentedPlants, schedulesByPlantId, today),
    deliveryLocations: useMemo(
      () => rentedPlants.flatMap(({rental}) => rental?.deliveryLocation ?? []),
      [rentedPlants],
    ),
  });
  const {targets} = form.values;
  const selectedIds = new Set(targets.map(({plantId}) => plantId));
  const visitPlants = useMemo(
    () => includeCollectedPlants(rentedPlants, targets, plants),
    [rentedPlants, targets, plants],
  );
  const rows = useMemo(() => {
    const terms = splitSearchTerms(searchText);
    const getSearchKey = ({plant, rental}: VisitPlant): string =>
      createSearchKey(
        [
          plant.code,
          species.get(plant.speciesId)?.commonName,
          rental?.placement,
          rental?.deliveryLocation.address,
        ].join(' '),
      );
    return createVisitRows(
      visitPlants.filter(visitPlant =>
        terms.every(term => getSearchKey(visitPlant).includes(term)),
      ),
    );
  }, [visitPlants, species, searchText]);
  const limitFeedback: ScanFeedback = {
    tone: 'warning',
    message: t('scanning.limitReached', {limit: LIMITS.plantsPerAction}),
  };

  function selectPlants(addedPlants: readonly VisitPlant[]): boolean {
    const result = addTargets(targets, addedPlants);
    form.changeValues({targets: result.targets});
    setFeedback(result.isLimitExceeded ? limitFeedback : undefined);
    return !result.isLimitExceeded;
  }

  function scanPlant({id, code}: Plant): ScanFeedback {
    const visitPlant = visitPlants.find(({plant}) => plant.id === id);
    if (!visitPlant) {
      return {tone: 'warning', message: t('care.visit.notHere', {code})};
    }
    if (selectedIds.has(id)) {
      return {tone: 'info', message: t('care.visit.alreadySelected', {code})};
    }
    return selectPlants([visitPlant])
      ? {tone: 'success', message: t('scanning.added', {code})}
      : limitFeedback;
  }

  return {
    form,
    today,
    visitPlants,
    rows,
    schedulesByPlantId,
    selectedIds,
    feedback,
    searchText,
    setSearchText,
    submitSearch: text => {
      const plant = resolveScannedPlant(text);
      if (plant) {
        setFeedback(scanPlant(plant));
        setSearchText('');
      }
    },
    selectPlants,
    deselectPlants: removedPlants => {
      const removedIds = new Set(removedPlants.map(({plant}) => plant.id));
      form.changeValues({
        targets: targets.filter(({plantId}) => !removedIds.has(plantId)),
      });
      setFeedback(undefined);
    },
    scanPlant,
    changePlantDetails: (plantId, changes) =>
      form.changeValues(({detailsByPlantId}) => ({
        detailsByPlantId: {
          ...detailsByPlantId,
          [plantId]: {...detailsByPlantId[plantId], ...changes},
        },
      })),
  };
}
