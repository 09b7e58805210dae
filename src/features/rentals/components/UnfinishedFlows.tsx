import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Icon,
  IconButton,
  IconTile,
  ListCard,
  Row,
  Stack,
} from '../../../shared/components';
import {ExpandableList} from '../../../shared/components/lists/ExpandableList';
import {useUnfinishedFlows} from '../hooks/useUnfinishedFlows';

const INITIAL_FLOW_COUNT = 2;

/** The flows and saved drafts that wait for a signature. Renders nothing when there are none. */
export function UnfinishedFlows(): ReactNode {
  const {t} = useTranslation();
  const flows = useUnfinishedFlows();
  if (flows.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <AppText variant="sectionLabel" headingLevel={2}>
        {t('rentals.unfinished.title')}
      </AppText>
      <ExpandableList
        items={flows}
        initialCount={INITIAL_FLOW_COUNT}
        renderItem={flow => (
          <Row gap="xs">
            <Stack isFlexible>
              <ListCard
                leading={<IconTile icon={flow.icon} tone="warning" />}
                title={flow.title}
                metadata={flow.metadata}
                trailing={<Icon name="chevron-right" />}
                link={flow.link}
              />
            </Stack>
            <IconButton
              icon="trash-can-outline"
              label={flow.removalLabel}
              onPress={flow.removeFlow}
            />
          </Row>
        )}
      />
    </Stack>
  );
}
