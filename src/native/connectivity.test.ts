import { DeviceEventEmitter } from 'react-native';
import { netInfoModule } from '../../test/native/deviceModules';
import { connectivity } from './connectivity';

const listener = jest.fn();
const fetchMock = jest.fn();
let unsubscribe: () => void;

function emitState(type: string, isConnected: boolean | null): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected,
  });
}

beforeAll(() => {
  globalThis.fetch = fetchMock;
  netInfoModule.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });
});

beforeEach(async () => {
  listener.mockClear();
  emitState('wifi', true);
  unsubscribe = connectivity.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => unsubscribe());

it('reports the current state, then each change', () => {
  emitState('none', false);
  emitState('wifi', true);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

it('ignores an unknown state and a change of network', () => {
  emitState('unknown', null);
  emitState('cellular', true);

  expect(listener.mock.calls).toEqual([[true]]);
});

it('stops reporting after unsubscribe', () => {
  unsubscribe();

  emitState('none', false);

  expect(listener.mock.calls).toEqual([[true]]);
});

it('makes no reachability request', async () => {
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});
