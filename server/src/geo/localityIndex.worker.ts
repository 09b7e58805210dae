import {readFileSync} from 'node:fs';
import KDBush from 'kdbush';

type CityRecord = Record<'name' | 'country' | 'lat' | 'lng', string>;

/** Three flat values, which unlike 171,000 objects reach the main thread without blocking it. */
export interface PackedLocalities {
  indexData: ArrayBuffer;
  /** Each locality's two-letter country code and name, concatenated. */
  labels: string;
  /** Locality N spans labelOffsets[N] to labelOffsets[N + 1]. */
  labelOffsets: Uint32Array;
}

export default function packLocalities(citiesPath: string): PackedLocalities {
  const records: CityRecord[] = JSON.parse(readFileSync(citiesPath, 'utf8'));
  const index = new KDBush(records.length);
  const labelOffsets = new Uint32Array(records.length + 1);
  let labels = '';
  for (const {name, country, lat, lng} of records) {
    labels += country + name;
    labelOffsets[index.add(Number(lng), Number(lat)) + 1] = labels.length;
  }
  return {indexData: index.finish().data as ArrayBuffer, labels, labelOffsets};
}
