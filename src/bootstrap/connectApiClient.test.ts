import {
  createPricedItem,
  createTestServices,
  startRuntime,
} from '../../test/app/createTestServices';
import { VALUATION } from '../../test/stand-in-backend/responses';
import { ApiError } from '../services';
import {
  deleteAllData,
  deleteItem,
  itemAdded,
  saveDraft,
  selectConnectivity,
  selectPendingDeletions,
} from '../store';

const REPORT_REQUEST = { valuationId: VALUATION.id, currency: 'USD', language: 'en' } as const;

async function startClient(services = createTestServices()) {
  const runtime = await startRuntime(services);
  return { services, backend: services.api, client: runtime.services.api, store: runtime.store };
}

test('sends the deletion of an item after a restart', async () => {
  const { services, backend, store } = await startClient();
  const item = store.dispatch(itemAdded(createPricedItem())).payload;
  await store.dispatch(deleteItem(item.id));

  await (await startClient(services)).client.sendPendingDeletions();

  expect(backend.deleteScan).toHaveBeenCalledWith(VALUATION.id);
});

test('deletes a draft by its idempotency key', async () => {
  const { backend, client, store } = await startClient();
  const draft = await store.dispatch(saveDraft('file:///photo.jpg'));
  await store.dispatch(deleteItem(draft.id));

  await client.sendPendingDeletions();

  expect(backend.deleteScan).toHaveBeenCalledWith(draft.idempotencyKey);
});

test('drops the deletion of a scan that the server does not have', async () => {
  const { backend, client, store } = await startClient();
  backend.deleteScan.mockRejectedValue(new ApiError('not_found'));
  const item = store.dispatch(itemAdded(createPricedItem())).payload;
  await store.dispatch(deleteItem(item.id));

  await client.sendPendingDeletions();

  expect(selectPendingDeletions(store.getState())).toEqual([]);
});

test('sends no write while a deletion fails', async () => {
  const { backend, client, store } = await startClient();
  backend.deleteDeviceData.mockRejectedValue(new ApiError('timeout'));
  await store.dispatch(deleteAllData());

  await expect(client.createReport(REPORT_REQUEST)).rejects.toMatchObject({ code: 'timeout' });

  expect(backend.createReport).not.toHaveBeenCalled();
});

test('does not repeat "Delete all data" after a newer report', async () => {
  const { services, backend, client, store } = await startClient();
  await store.dispatch(deleteAllData());
  await Promise.all([client.sendPendingDeletions(), client.createReport(REPORT_REQUEST)]);

  await (await startClient(services)).client.sendPendingDeletions();

  expect(backend.deleteDeviceData).toHaveBeenCalledTimes(1);
});

test.each([
  ['unreachable', 'unreachable'],
  ['timeout', 'online'],
  ['internal_error', 'online'],
] as const)('after the error %s, connectivity is %s', async (code, expectedConnectivity) => {
  const { backend, client, store } = await startClient();
  backend.getQuota.mockRejectedValue(new ApiError(code));

  await expect(client.getQuota()).rejects.toThrow();

  expect(selectConnectivity(store.getState())).toBe(expectedConnectivity);
});
