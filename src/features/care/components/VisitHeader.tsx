import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LIMITS} from '@frondlet/core/limits';
import {
  AppText,
  Banner,
  Button,
  Card,
  RestoredInputBanner,
  Row,
  SearchField,
} from '../../../shared/components';
import {useCollection} from '../../../shared/hooks/data';
import {joinMetadata} from '../../../shared/utils/metadata.utils';
import {spacing} from '../../../theme';
import {formatLocation} from '../../location/location.utils';
import type {CareVisit} from '../hooks/useCareVisit';
import {AttachmentFields} from './AttachmentFields';
import {CareNotes} from './CareNotes';
import {CareTypeField} from './CareTypeField';
import {ExpandableSection} from './ExpandableSection';

const MIN_SEARCHABLE_PLANT_COUNT = 6;

/** The fields that apply to every selected plant, and the controls of the plant list. */
export function VisitHeader({visit}: {visit: CareVisit}): ReactNode {
  const {t} = useTranslation();
  const species = useCollection('species');
  const {form, visitPlants, selectedIds} = visit;
  const {note, photoIds} = form.values;
  const annotatedSpecies = [
    ...new Set(visitPlants.map(({plant}) => species.get(plant.speciesId))),
  ].flatMap(document => (document?.careNotes ? document : []));
  const listedPlants = visit.rows.filter(row => !row.groupPlants);
  const hasSelection = listedPlants.some(({plant}) =>
    selectedIds.has(plant.id),
  );

  return (
    <>
      <RestoredInputBanner onDiscard={form.discardRestoredInput} />
      <Card>
        <CareTypeField form={form} />
        <ExpandableSection
          icon="note-text-outline"
          title={t('care.visit.attachments')}
          summary={joinMetadata([
            photoIds.length > 0 && t('photos.count', {count: photoIds.length}),
            note.trim(),
            formatLocation(form.locationCapture.location, t),
          ])}>
          <AttachmentFields form={form} />
        </ExpandableSection>
        {annotatedSpecies.length > 0 && (
          <ExpandableSection
            icon="leaf"
            title={t('care.visit.careNotes')}
            summary={joinMetadata(
              annotatedSpecies.map(({commonName}) => commonName),
            )}>
            {annotatedSpecies.map(({id}) => (
              <CareNotes key={id} speciesId={id} />
            ))}
          </ExpandableSection>
        )}
      </Card>
      {visitPlants.length > LIMITS.plantsPerAction && (
        <Banner
          tone="info"
          message={t('care.visit.severalVisits', {
            limit: LIMITS.plantsPerAction,
          })}
        />
      )}
      {visitPlants.length >= MIN_SEARCHABLE_PLANT_COUNT && (
        <SearchField
          label={t('care.visit.search')}
          value={visit.searchText}
          onChangeText={visit.setSearchText}
          onSubmitEditing={event => visit.submitSearch(event.nativeEvent.text)}
          submitBehavior="submit"
        />
      )}
      <Row style={styles.countRow}>
        <AppText variant="hint" aria-live="polite" style={styles.countText}>
          {t('care.visit.selection', {
            selectedCount: selectedIds.size,
            count: visitPlants.length,
          })}
        </AppText>
        <Button
          variant="text"
          size="compact"
          label={t(
            hasSelection ? 'care.visit.clearAll' : 'care.visit.selectAll',
          )}
          onPress={() =>
            hasSelection
              ? visit.deselectPlants(listedPlants)
              : visit.selectPlants(listedPlants)
          }
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  countRow: {marginTop: -spacing.sm, marginBottom: -spacing.md},
  countText: {flex: 1},
});
