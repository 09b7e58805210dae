import type {ImportCollection, ImportResult} from '@frondlet/core/imports';
import type {AxiosInstance, AxiosResponse} from 'axios';
import {Workbook} from 'exceljs';
import {parse} from 'papaparse';

export function createFileForm(content: string | Uint8Array): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), 'upload');
  return form;
}

export function importFile(
  client: AxiosInstance,
  collection: ImportCollection,
  content: string | Uint8Array,
  params: Record<string, unknown> = {},
): Promise<AxiosResponse<ImportResult>> {
  return client.post(`/imports/${collection}`, createFileForm(content), {
    params,
  });
}

export async function downloadFile(
  client: AxiosInstance,
  url: string,
  params: Record<string, unknown> = {},
): Promise<Buffer> {
  const {data} = await client.get<Buffer>(url, {
    params,
    responseType: 'arraybuffer',
    validateStatus: status => status === 200,
  });
  return data;
}

export function parseCsvRecords(content: Buffer): Record<string, string>[] {
  return parse<Record<string, string>>(content.toString(), {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
  }).data;
}

export function loadWorkbook(content: Uint8Array): Promise<Workbook> {
  return new Workbook().xlsx.load(new Uint8Array(content).buffer);
}

export async function buildWorkbook(
  fillWorkbook: (workbook: Workbook) => void,
): Promise<Buffer> {
  const workbook = new Workbook();
  fillWorkbook(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
