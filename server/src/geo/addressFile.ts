import {createInterface} from 'node:readline';
import {PassThrough, pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '@frondlet/core/documents';
import {LIMITS} from '@frondlet/core/limits';
import Papa from 'papaparse';
import * as z from 'zod';
import type {AddressPoint} from './addresses.repository';

const addressPartSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? ''))
  .pipe(createTextSchema(LIMITS.nameLength));

const degreesSchema = z.union([
  z.number(),
  z.string().trim().min(1).transform(Number),
]);

const addressPointSchema = z.object({
  lat: degreesSchema.pipe(latitudeSchema),
  lng: degreesSchema.pipe(longitudeSchema),
  street: addressPartSchema.refine(Boolean),
  number: addressPartSchema,
  postcode: addressPartSchema,
  city: addressPartSchema,
});

// pipeline destroys its last stream with any error, which the reader of that stream then throws.
const ignorePipelineResult = (): void => {};

async function* readCsvRecords(text: Readable): AsyncIterable<unknown> {
  const parser = Papa.parse(Papa.NODE_STREAM_INPUT, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
    transformHeader: name => name.trim().toLowerCase(),
  });
  for await (const row of pipeline(text, parser, ignorePipelineResult)) {
    yield {...row, lng: row.lon};
  }
}

function parseFeature(line: string): unknown {
  try {
    const {properties, geometry} = JSON.parse(line);
    const [lng, lat] = geometry?.coordinates ?? [];
    return {...properties, lat, lng};
  } catch {
    return undefined;
  }
}

async function* readGeoJsonRecords(text: Readable): AsyncIterable<unknown> {
  for await (const line of createInterface({input: text})) {
    if (line.trim()) {
      yield parseFeature(line.trim());
    }
  }
}

/** Yields one value per record: undefined when it is malformed or lacks a street or a position. */
export async function* readAddressFile(
  bytes: Readable,
  fileName: string,
): AsyncIterable<AddressPoint | undefined> {
  const decoder = /\.gz$/i.test(fileName) ? createGunzip() : new PassThrough();
  const text = pipeline(bytes, decoder, ignorePipelineResult).setEncoding(
    'utf8',
  );
  const records = /\.csv(\.gz)?$/i.test(fileName)
    ? readCsvRecords(text)
    : readGeoJsonRecords(text);
  for await (const record of records) {
    yield addressPointSchema.safeParse(record).data;
  }
}
