import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {Box} from '../layout/Box';
import {tableStyles} from './table.styles';

const INITIAL_ROW_COUNT = 20;

interface RowGroupProps {
  /** After a change, the rows at the top are shown before the others render. */
  pageKey?: string;
  /** Skips renders, for rows that are about to be replaced. */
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
      <Box role="rowgroup" style={tableStyles.block}>
        {pageKey === completePageKey
          ? children
          : children.slice(0, INITIAL_ROW_COUNT)}
      </Box>
    );
  },
  (_previousProps, {isFrozen = false}) => isFrozen,
);
