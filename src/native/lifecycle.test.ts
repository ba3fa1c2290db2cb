import { AppState, type AppStateStatus } from 'react-native';
import { lifecycle } from './lifecycle';

const stateListeners = new Set<(state: AppStateStatus) => void>();

jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

function emitState(state: AppStateStatus): void {
  stateListeners.forEach(listener => listener(state));
}

it('reports the return to the foreground and no other state', () => {
  const listener = jest.fn();
  lifecycle.subscribeToForeground(listener);

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('stops reporting after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = lifecycle.subscribeToForeground(listener);

  unsubscribe();
  emitState('active');

  expect(listener).not.toHaveBeenCalled();
});
