import { createNetworkMonitor } from './createNetworkMonitor';

function getConfiguration(serverUrl: string) {
  const configure = jest.fn();
  createNetworkMonitor({ configure, addEventListener: jest.fn() }, serverUrl);
  return configure.mock.calls[0][0];
}

test.each(['https://tagworth.invalid', 'https://tagworth.invalid/'])(
  'polls the health endpoint of %s',
  serverUrl => {
    expect(getConfiguration(serverUrl).reachabilityUrl).toBe('https://tagworth.invalid/health');
  },
);

test('accepts status 200 as reachable, where the library expects 204', async () => {
  const { reachabilityTest } = getConfiguration('https://tagworth.invalid');

  expect(await reachabilityTest(new Response(null, { status: 200 }))).toBe(true);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports the native state isConnected=%s as %s', (isConnected, expected) => {
  const addEventListener = handleState => handleState({ isConnected, isInternetReachable: false });
  const listener = jest.fn();

  createNetworkMonitor({ configure: jest.fn(), addEventListener }, '').addListener(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
