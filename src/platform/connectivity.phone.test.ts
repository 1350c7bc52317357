import { connectivity } from './connectivity';

const mockNetwork = { state: {}, listeners: new Set() };
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => mockNetwork.state,
  addNetworkStateListener(listener) {
    mockNetwork.listeners.add(listener);
    return { remove: () => mockNetwork.listeners.delete(listener) };
  },
}));

function change(state) {
  mockNetwork.state = state;
  for (const listener of mockNetwork.listeners) listener(state);
}

test('is offline only when the phone knows that it has no connection', async () => {
  const heard = [];
  const stop = connectivity.subscribe((online) => heard.push(online));
  change({});
  change({ isConnected: true, isInternetReachable: false });
  change({ isConnected: false });
  expect(await connectivity.isOnline()).toBe(false);
  stop();
  change({ isConnected: true });
  expect(heard).toEqual([true, true, false]);
});
