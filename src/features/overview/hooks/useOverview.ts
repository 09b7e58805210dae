import {useIsFocused} from '@react-navigation/native';
import {useQueries} from '@tanstack/react-query';
import {useEffect} from 'react';
import {PLANT_STATUSES} from '@frondlet/core/documents';
import type {ReportPage, ReportRow} from '@frondlet/core/reports';
import type {RouteTarget} from '../../../app/navigation/route.types';
import {fetchReport} from '../../../services/api/endpoints/reports.api';
import {useApi, useSyncNow, useToday} from '../../../shared/hooks/data';
import {createReportLink} from '../../reports/utils/reportLink.utils';
import {
  createFigureQueries,
  FIGURE_SOURCES,
  type FigureName,
} from '../overview.utils';

const FIGURE_NAMES = Object.keys(FIGURE_SOURCES) as FigureName[];

export interface Figure<Row> {
  /** Undefined while loading. */
  page: ReportPage<Row> | undefined;
  link: RouteTarget;
}

export type Figures = {
  [Name in FigureName]: Figure<
    ReportRow<(typeof FIGURE_SOURCES)[Name]['collection']>
  >;
};

export type Overview =
  | {status: 'ready'; figures: Figures}
  | {status: 'empty'}
  | {status: 'failed'; error: unknown; retry: () => void};

export function useOverview(): Overview {
  const api = useApi();
  const syncNow = useSyncNow();
  const isFocused = useIsFocused();
  const today = useToday();
  const queries = createFigureQueries(today);
  const results = useQueries({
    queries: FIGURE_NAMES.map(name => {
      const {collection, limit} = FIGURE_SOURCES[name];
      return {
        queryKey: ['overview', name, today],
        queryFn: ({signal}: {signal: AbortSignal}) =>
          fetchReport(api, collection, {...queries[name], limit}, signal),
        enabled: isFocused,
      };
    }),
  });

  // Rows link to record pages, which read the device's documents.
  useEffect(() => {
    if (isFocused) {
      void syncNow();
    }
  }, [isFocused, syncNow]);

  const failedResults = results.filter(result => result.isError);
  if (failedResults[0]) {
    return {
      status: 'failed',
      error: failedResults[0].error,
      retry: () => failedResults.forEach(result => result.refetch()),
    };
  }
  const figures = Object.fromEntries(
    FIGURE_NAMES.map((name, index) => [
      name,
      {
        page: results[index]?.data,
        link: createReportLink(FIGURE_SOURCES[name].collection, queries[name]),
      },
    ]),
  ) as Figures;
  return PLANT_STATUSES.every(status => figures[status].page?.totalCount === 0)
    ? {status: 'empty'}
    : {status: 'ready', figures};
}
