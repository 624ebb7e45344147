import { decodeRecord, encodeRecord, type Migration } from './recordCodec';

const COLLECTION = { id: 'c1', name: 'Garage', createdAt: '2027-01-01T00:00:00.000Z' };

test('decodes an encoded record', () => {
  expect(decodeRecord('collections', encodeRecord(COLLECTION))).toEqual(COLLECTION);
});

test('applies the migrations after the version of the record, in order', () => {
  const migrations = ['2', '3', '4'].map((suffix): Migration => (_table, data) => ({
    ...COLLECTION,
    name: (data as typeof COLLECTION).name + suffix,
  }));
  const text = JSON.stringify({ version: 2, data: COLLECTION });

  expect(decodeRecord('collections', text, migrations)).toMatchObject({ name: 'Garage34' });
});

test('rejects a record of a newer version', () => {
  const text = JSON.stringify({ version: 99, data: COLLECTION });
  expect(() => decodeRecord('collections', text)).toThrow('schema version 99');
});
