import {
  createPricedItem,
  createTestServices,
  startRuntime,
  type TestServices,
} from '../../../test/app/createTestServices';
import { RANKINGS } from '../../../test/stand-in-backend/responses';
import { createRuntime } from '../../bootstrap/createRuntime';
import { getCloseUpPhotoName } from '../../domain';
import {
  collectionCreated,
  collectionDeleted,
  deleteAllData,
  deleteItem,
  INITIAL_ITEM_COUNT,
  itemAdded,
  itemFactsChanged,
  profileUpdated,
  quotaReceived,
  rankingSaved,
  saveChanges,
  saveDraft,
  selectHasSaveFailed,
  selectItemRanking,
  selectItems,
  selectProfile,
  selectScansLeft,
  selectUnreadableCount,
} from '..';

const CORRUPT_TEXT = '{"version":1,"data":{"truncat';
const CORRUPT_ITEM_KEY = 'tagworth/test/items/corrupt';

let services: TestServices;
beforeEach(() => {
  services = createTestServices();
});

async function startStore() {
  return (await startRuntime(services)).store;
}

/** Returns the items, newest first. */
async function storeItems(itemCount: number) {
  const store = await startStore();
  const items = Array.from({ length: itemCount }, () => createPricedItem());
  items.forEach(item => store.dispatch(itemAdded(item)));
  await store.dispatch(saveChanges());
  return items.reverse();
}

describe('loading', () => {
  test('restores every item, newest first', async () => {
    const items = await storeItems(250);
    expect(selectItems((await startStore()).getState())).toEqual(items);
  });

  test('reads only the newest items before the first render', async () => {
    const items = await storeItems(INITIAL_ITEM_COUNT + 5);
    const { store } = await createRuntime(services, jest.fn());
    expect(selectItems(store.getState())).toEqual(items.slice(0, INITIAL_ITEM_COUNT));
  });

  test('writes nothing', async () => {
    await storeItems(INITIAL_ITEM_COUNT + 5);
    services.device.storage.setMany.mockClear();

    await (await startStore()).dispatch(saveChanges());

    expect(services.device.storage.setMany).not.toHaveBeenCalled();
  });

  test('reports a corrupt record and loads the others', async () => {
    await storeItems(2);
    services.device.storedValues.set(CORRUPT_ITEM_KEY, CORRUPT_TEXT);

    const state = (await startStore()).getState();

    expect(selectUnreadableCount(state)).toBe(1);
    expect(selectItems(state)).toHaveLength(2);
  });

  test('keeps older items in storage when reading them fails', async () => {
    await storeItems(INITIAL_ITEM_COUNT + 5);
    const runtime = await createRuntime(services, jest.fn());
    services.device.storage.getMany.mockRejectedValueOnce(new Error('I/O error'));

    await runtime.loadOlderItems();
    await runtime.store.dispatch(saveDraft('file:///photo.jpg'));

    expect(selectItems((await startStore()).getState())).toHaveLength(INITIAL_ITEM_COUNT + 6);
  });
});

describe('saving', () => {
  test('writes only the record that changed', async () => {
    const [item] = await storeItems(3);
    const store = await startStore();

    store.dispatch(itemFactsChanged({ itemId: item.id, facts: { size: 'M' } }));
    await store.dispatch(saveChanges());

    const [entries] = services.device.storage.setMany.mock.lastCall!;
    expect(Object.keys(entries)).toEqual([`tagworth/test/items/${item.id}`]);
  });

  test('leaves a corrupt item untouched', async () => {
    services.device.storedValues.set(CORRUPT_ITEM_KEY, CORRUPT_TEXT);
    await storeItems(2);
    expect(services.device.storedValues.get(CORRUPT_ITEM_KEY)).toBe(CORRUPT_TEXT);
  });

  test('preserves a corrupt profile when a new profile is saved', async () => {
    services.device.storedValues.set('tagworth/shared/profile/current', CORRUPT_TEXT);
    const store = await startStore();

    store.dispatch(profileUpdated({ currency: 'EUR' }));
    await store.dispatch(saveChanges());

    expect([...services.device.storedValues.values()]).toContain(CORRUPT_TEXT);
    expect(selectProfile((await startStore()).getState()).currency).toBe('EUR');
  });

  test('reports a failed write', async () => {
    const store = await startStore();
    services.device.storage.setMany.mockRejectedValue(new Error('Disk full'));

    store.dispatch(itemAdded(createPricedItem()));
    await store.dispatch(saveChanges());

    expect(selectHasSaveFailed(store.getState())).toBe(true);
  });

  test('repeats a failed write on the next save', async () => {
    const store = await startStore();
    services.device.storage.setMany.mockRejectedValueOnce(new Error('Disk full'));

    store.dispatch(itemAdded(createPricedItem()));
    await store.dispatch(saveChanges());

    expect(selectItems((await startStore()).getState())).toHaveLength(1);
  });
});

describe('deleting', () => {
  test('an item removes its photo and its records', async () => {
    const store = await startStore();
    const { id } = await store.dispatch(saveDraft('file:///photo.jpg'));
    store.dispatch(rankingSaved({ ...RANKINGS, id, itemId: id }));

    await store.dispatch(deleteItem(id));

    expect(selectItemRanking(store.getState(), id)).toBeUndefined();
    expect([...services.device.storedValues.keys()].join()).not.toContain(id);
    expect(services.device.storedPhotos.size).toBe(0);
  });

  test('an item removes a close-up whose upload was interrupted', async () => {
    const [item] = await storeItems(1);
    services.device.storedPhotos.set(getCloseUpPhotoName(item.id), 'file:///label.jpg');

    await (await startStore()).dispatch(deleteItem(item.id));

    expect(services.device.storedPhotos.size).toBe(0);
  });

  test('a collection keeps its items', async () => {
    const store = await startStore();
    const collectionId = store.dispatch(collectionCreated('Garage')).payload.id;
    store.dispatch(itemAdded(createPricedItem({}, { collectionId })));

    store.dispatch(collectionDeleted(collectionId));

    expect(selectItems(store.getState())).toMatchObject([{ collectionId: null }]);
  });
});

describe('deleteAllData', () => {
  test('removes items that are still loading', async () => {
    await storeItems(INITIAL_ITEM_COUNT + 5);
    const runtime = await createRuntime(services, jest.fn());

    await Promise.all([runtime.store.dispatch(deleteAllData()), runtime.loadOlderItems()]);

    expect(selectItems(runtime.store.getState())).toEqual([]);
    expect(selectItems((await startStore()).getState())).toEqual([]);
  });

  test('removes corrupt records', async () => {
    services.device.storedValues.set(CORRUPT_ITEM_KEY, CORRUPT_TEXT);
    services.device.storedValues.set('tagworth/shared/profile/current', CORRUPT_TEXT);

    await (await startStore()).dispatch(deleteAllData());

    expect([...services.device.storedValues.values()]).not.toContain(CORRUPT_TEXT);
  });

  test('removes photos', async () => {
    const store = await startStore();
    await store.dispatch(saveDraft('file:///photo.jpg'));

    await store.dispatch(deleteAllData());

    expect(services.device.storedPhotos.size).toBe(0);
  });

  test('removes the photo of an item that was deleted while writes failed', async () => {
    const store = await startStore();
    const { id } = await store.dispatch(saveDraft('file:///photo.jpg'));
    await services.device.storage.setMany.withImplementation(
      () => Promise.reject(new Error('Disk full')),
      () => store.dispatch(deleteItem(id)),
    );
    expect(services.device.storedPhotos.size).toBe(1);

    await store.dispatch(deleteAllData());

    expect(services.device.storedPhotos.size).toBe(0);
  });

  test('clears the file cache', async () => {
    await (await startStore()).dispatch(deleteAllData());
    expect(services.device.fileCache.deleteAllFiles).toHaveBeenCalled();
  });

  test('keeps the device ID and the quota', async () => {
    const store = await startStore();
    const { deviceId } = services.getCaller();
    store.dispatch(quotaReceived({ scansUsed: 4, scansLeft: 1, resetsAt: '2099-01-01T00:00:00Z' }));

    await store.dispatch(deleteAllData());

    expect(selectScansLeft((await startStore()).getState())).toBe(1);
    expect(services.getCaller().deviceId).toBe(deviceId);
  });
});
