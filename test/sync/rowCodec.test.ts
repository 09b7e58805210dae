import {test} from 'node:test';
import {expect} from 'expect';
import fc from 'fast-check';
import * as codecs from '../../src/services/documents/documentCodecs';
import type {RowCodec} from '../../src/services/documents/rowCodec.utils';

// Few values, so that columns are constant, repeated and distinct. Some have equal JSON texts.
const valueArbitrary = fc.constantFrom<unknown>(
  ...[undefined, null, 'null', 0, false, '', [], '[]', ['a'], {a: [1]}],
);

for (const [name, codec] of Object.entries<RowCodec<object>>(codecs)) {
  const [emptyRow] = codec.decodeRows(codec.encodeRows([{}]));
  const fields = [...Object.keys(emptyRow!), 'fieldOfNewerServer'];

  test(`${name} keeps each field under its own name`, () => {
    const row = Object.fromEntries(fields.map(field => [field, field]));
    expect(codec.decodeRows(codec.encodeRows([row]))).toEqual([row]);
  });

  test(`${name} decodes any rows from its encoding and from a JSON array`, () => {
    const rowArbitrary = fc.dictionary(
      fc.constantFrom(...fields.slice(-3)),
      valueArbitrary,
    );
    fc.assert(
      fc.property(fc.array(rowArbitrary, {maxLength: 4}), rows => {
        expect(codec.decodeRows(codec.encodeRows(rows))).toEqual(rows);
        expect(codec.decodeRows(JSON.stringify(rows))).toEqual(rows);
      }),
      {seed: 1, numRuns: 300},
    );
  });
}
