import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('reachability depends only on the server, and accepts its 204 response', async () => {
  createConnectivity('https://api.example.com');

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration).toMatchObject({
    useNativeReachability: false,
    reachabilityUrl: 'https://api.example.com/health',
  });
  expect(await configuration.reachabilityTest(new Response(null, { status: 204 }))).toBe(true);
});
