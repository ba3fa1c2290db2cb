import { Linking, Platform } from 'react-native';
import '../../test/native/appModules';
import '../../test/native/deviceModules';
import '../../test/native/documentModules';
import '../../test/native/mediaModules';
import '../../test/native/sqliteModule';
import '../../test/native/zipArchiveModule';
import { createNativeServices } from './createNativeServices';

jest.mock('expo-video-thumbnails', () => ({}));

it('names the running platform', () => {
  expect(createNativeServices().platform).toBe(Platform.OS);
});

it('reads the system time', () => {
  jest.setSystemTime(new Date('2026-12-31T23:30Z'));

  expect(createNativeServices().clock.now()).toEqual(
    new Date('2026-12-31T23:30Z'),
  );
});

it('reads the launch link of each new activity', async () => {
  const listener = jest.fn();
  createNativeServices();
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockResolvedValue('platemark://log-visit');

  createNativeServices().links.subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith('platemark://log-visit');
});
