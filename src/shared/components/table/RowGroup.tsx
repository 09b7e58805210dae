import {
  memo,
  startTransition,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import {useWindowDimensions} from 'react-native';
import {MIN_TARGET_SIZE} from '../../../theme';
import {Box} from '../layout/Box';
import {tableStyles} from './table.styles';

/** The least height of the bars and headers above a table's first row. */
const MIN_TOP_OFFSET = 240;

interface RowGroupProps {
  /** After a change, the rows at the top are shown before the others render. */
  pageKey?: string;
  /** Skips renders, for rows that are about to be replaced. */
  isFrozen?: boolean;
  children: ReactNode[];
}

export const RowGroup = memo(
  function RowGroupView({pageKey = '', children}: RowGroupProps): ReactNode {
    const {height} = useWindowDimensions();
    const [completePageKey, setCompletePageKey] = useState<string>();
    useEffect(
      () => startTransition(() => setCompletePageKey(pageKey)),
      [pageKey],
    );
    return (
      <Box role="rowgroup" style={tableStyles.block}>
        {pageKey === completePageKey
          ? children
          : children.slice(
              0,
              Math.max(
                1,
                Math.ceil((height - MIN_TOP_OFFSET) / MIN_TARGET_SIZE),
              ),
            )}
      </Box>
    );
  },
  (_previousProps, {isFrozen = false}) => isFrozen,
);
