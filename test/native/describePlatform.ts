import { Platform } from 'react-native';

/** Defines tests only in the Jest project of `platform`, for behaviour that the other one lacks. */
export function describePlatform(
  platform: 'ios' | 'android',
  defineTests: () => void,
): void {
  if (Platform.OS === platform) {
    describe(`on ${platform}`, defineTests);
  }
}
