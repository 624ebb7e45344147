import VERSION_1_STORAGE from '../../../test/app/storage-version-1.json';
import { decodeRecord, encodeRecord, type Migration } from './recordCodec';
import { parseRecordKeys } from './recordKeys';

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

// The fixture is what released apps have stored. When a schema changes, add a migration instead of editing it.
test.each(Object.entries(VERSION_1_STORAGE))(
  'decodes all of the version 1 record %s',
  (key, record) => {
    const [{ table }] = parseRecordKeys([key], 'test');
    expect(decodeRecord(table, JSON.stringify(record))).toMatchObject(record.data);
  },
);

test('rejects a record of a newer version', () => {
  const text = JSON.stringify({ version: 99, data: COLLECTION });
  expect(() => decodeRecord('collections', text)).toThrow('schema version 99');
});
