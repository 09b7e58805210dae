import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSyncStatus} from '../../hooks/data';
import {useSearchText} from '../../hooks/useSearchText';
import {
  sortByName,
  splitSearchTerms,
  type TextMatcher,
} from '../../utils/textIndex.utils';
import {Stack} from '../layout/Flex';
import {Screen} from '../layout/Screen';
import type {Action} from '../ui/Button';
import {EmptyState} from '../ui/EmptyState';
import type {IconName} from '../ui/Icon';
import {CardList} from './CardList';
import {ListToolbar} from './ListToolbar';
import {NoMatchState} from './NoMatchState';
import {SkeletonList} from './SkeletonList';

interface DirectoryScreenProps<Document> {
  collection: 'customers' | 'species';
  documents: ReadonlyMap<string, Document>;
  getName: (document: Document) => string;
  matchTerm: TextMatcher<Document>;
  icon: IconName;
  createLink: Action['link'];
  /** Shown above the skeleton while the first sync has not delivered the collection. */
  loadingNotice: ReactNode;
  itemHeight?: number;
  renderItem: (document: Document) => ReactNode;
}

/** A searchable list of one collection, in order of name. */
export function DirectoryScreen<Document extends {id: string}>({
  collection,
  documents,
  getName,
  matchTerm,
  icon,
  createLink,
  loadingNotice,
  ...listProps
}: DirectoryScreenProps<Document>): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useSearchText();
  const isLoading = useSyncStatus(
    status => status.firstSync?.phase === 'plants',
  );
  const orderedDocuments = useMemo(
    () => sortByName(documents, getName),
    [documents, getName],
  );
  const matchingDocuments = useMemo(() => {
    const terms = splitSearchTerms(searchText);
    return orderedDocuments.filter(document =>
      terms.every(term => matchTerm(document, term)),
    );
  }, [orderedDocuments, matchTerm, searchText]);
  const hasDocuments = documents.size > 0;
  const createAction: Action = {
    label: t(`${collection}.add`),
    icon: 'plus',
    link: createLink,
  };

  function renderEmptyState(): ReactNode {
    if (hasDocuments) {
      return <NoMatchState onReset={() => setSearchText('')} />;
    }
    return isLoading ? (
      <Stack gap="sm">
        {loadingNotice}
        <SkeletonList />
      </Stack>
    ) : (
      <EmptyState
        icon={icon}
        title={t(`${collection}.list.empty`)}
        hint={t(`${collection}.list.emptyHint`)}
        action={createAction}
      />
    );
  }

  return (
    <Screen
      title={t(`domain.collection.${collection}`)}
      action={hasDocuments ? createAction : undefined}
      isTopLevel
      isScrollable={false}>
      <CardList
        {...listProps}
        items={matchingDocuments}
        getItemKey={document => document.id}
        header={
          hasDocuments && (
            <ListToolbar
              search={{
                label: t(`${collection}.list.search`),
                value: searchText,
                onChangeText: setSearchText,
              }}
              countText={t(`${collection}.list.count`, {
                count: matchingDocuments.length,
              })}
            />
          )
        }
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
