import {Fragment, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '../layout/Flex';
import {Button} from '../ui/Button';

const EXPANSION_COUNT = 30;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount: number;
  renderItem: (item: Item, isLast: boolean) => ReactNode;
}

/** A list inside a scrolling page. It renders its first items, and further ones on request. */
export function ExpandableList<Item extends {id: string}>({
  items,
  initialCount,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const visibleItems = items.slice(0, visibleCount);
  const nextCount = Math.min(EXPANSION_COUNT, items.length - visibleCount);
  return (
    <Stack gap="sm">
      {visibleItems.map((item, index) => (
        <Fragment key={item.id}>
          {renderItem(item, index === visibleItems.length - 1)}
        </Fragment>
      ))}
      {nextCount > 0 && (
        <Button
          variant="text"
          size="compact"
          icon="chevron-down"
          label={t('common.showMore', {count: nextCount})}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
    </Stack>
  );
}
