import type {DocumentOf} from '@frondlet/core/documents';

export type NamedCollection = 'plants' | 'species' | 'customers' | 'users';
export type NamedRecord = DocumentOf<NamedCollection>;

export function getRecordName(record: NamedRecord): string {
  if ('code' in record) {
    return record.code;
  }
  if ('commonName' in record) {
    return record.commonName;
  }
  return 'name' in record ? record.name : record.displayName;
}
