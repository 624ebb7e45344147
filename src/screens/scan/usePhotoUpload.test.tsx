import { act, renderHook } from '@testing-library/react-native';
import { createTestServices, startRuntime } from '../../../test/app/createTestServices';
import { ServicesContext } from '../../hooks';
import { usePhotoUpload } from './usePhotoUpload';

afterEach(() => {
  jest.useRealTimers();
});

/** Starts an upload that gets no response, and advances the clock by `elapsedMs`. */
async function runStalledUpload(elapsedMs: number) {
  const { services } = await startRuntime(createTestServices());
  const { result } = renderHook(usePhotoUpload, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  const sendRequest = jest.fn().mockReturnValue(new Promise(() => {}));
  const onRejected = jest.fn();

  jest.useFakeTimers();
  await act(async () => {
    result.current
      .uploadPhoto({ photoName: 'a.jpg', idempotencyKey: 'key' }, sendRequest)
      .catch(onRejected);
    await jest.advanceTimersByTimeAsync(elapsedMs);
  });
  return { onRejected, signal: sendRequest.mock.lastCall[1].signal };
}

test('keeps waiting before 30 seconds have passed', async () => {
  const { onRejected } = await runStalledUpload(29_999);
  expect(onRejected).not.toHaveBeenCalled();
});

test('aborts with a timeout error after 30 seconds', async () => {
  const { onRejected, signal } = await runStalledUpload(30_000);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
  expect(signal.aborted).toBe(true);
});
