import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';

const INITIAL_ROW_COUNT = 20;

interface RowGroupProps {
  /** After a change, the rows at the top are shown before the others render. */
  pageKey?: string;
  /** Skips renders, for rows that are covered or about to be replaced. */
  isFrozen?: boolean;
  children: ReactNode[];
}

export const RowGroup = memo(
  function RowGroupView({pageKey = '', children}: RowGroupProps): ReactNode {
    const [completePageKey, setCompletePageKey] = useState<string>();
    useEffect(
      () => startTransition(() => setCompletePageKey(pageKey)),
      [pageKey],
    );
    return (
      <View role="rowgroup">
        {pageKey === completePageKey
          ? children
          : children.slice(0, INITIAL_ROW_COUNT)}
      </View>
    );
  },
  (_previousProps, {isFrozen = false}) => isFrozen,
);
