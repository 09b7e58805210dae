import {MAX_LABEL_COUNT, type LabelOptions} from '@frondlet/core/labels';
import type {ReportQuery} from '@frondlet/core/reports';
import type {Database} from '../database/database.types';
import {ApiError, createNotFoundError} from '../http/ApiError';
import type {RequestAuth} from '../http/http.types';
import {getServerTexts} from '../i18n/serverTexts';
import type {MailAttachment} from '../mail/mail.types';
import {loadOrganisation} from '../organisations/organisations.service';
import {createPdfFile, renderPdf} from '../pdf';
import {selectReportPage} from '../reports';
import type {LabelSheet, PlantLabel} from './labelSheet.pdf';

function assertLabelCount(labelCount: number): void {
  if (labelCount > MAX_LABEL_COUNT) {
    throw new ApiError(
      'limit_exceeded',
      `labelCount=${labelCount} exceeds the limit of ${MAX_LABEL_COUNT} labels per PDF`,
      {limit: MAX_LABEL_COUNT},
    );
  }
}

/** Returns one label per element of `plantIds`, in that order. */
export async function loadSelectedLabels(
  database: Database,
  orgId: string,
  plantIds: string[],
): Promise<PlantLabel[]> {
  assertLabelCount(plantIds.length);
  const rows = await database
    .selectFrom('plants')
    .innerJoin('species', join =>
      join
        .onRef('species.id', '=', 'plants.speciesId')
        .onRef('species.orgId', '=', 'plants.orgId'),
    )
    .select(['plants.id', 'plants.code', 'species.commonName as speciesName'])
    .where('plants.orgId', '=', orgId)
    .where('plants.id', '=', ({fn, val}) => fn.any(val(plantIds)))
    .where('plants.deleted', '=', false)
    .execute();
  const labelsById = new Map(rows.map(row => [row.id, row]));
  return plantIds.map(plantId => {
    const label = labelsById.get(plantId);
    if (!label) {
      throw createNotFoundError('plant', plantId);
    }
    return label;
  });
}

/** Returns one label per row of the plants report, in its order. */
export async function loadFilteredLabels(
  database: Database,
  auth: RequestAuth,
  query: ReportQuery,
): Promise<PlantLabel[]> {
  const {rows, totalCount} = await selectReportPage(database, auth, 'plants', {
    ...query,
    limit: MAX_LABEL_COUNT,
  });
  assertLabelCount(totalCount);
  if (rows.length === 0) {
    throw new ApiError('not_found', 'no plant matches the query');
  }
  return rows.map(({id, code, speciesName}) => ({id, code, speciesName}));
}

export async function createLabelFile(
  database: Database,
  {orgId, language}: RequestAuth,
  labels: PlantLabel[],
  {paperSize, skipCount}: LabelOptions,
): Promise<MailAttachment> {
  const {title} = getServerTexts(language).labels;
  const organisation = await loadOrganisation(database, orgId);
  return createPdfFile(
    [title],
    await renderPdf<LabelSheet>(require.resolve('./labelSheet.pdf'), {
      title,
      organisationName: organisation.name,
      labels,
      paperSize,
      skipCount,
    }),
  );
}
