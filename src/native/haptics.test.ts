import { hapticsModule } from '../../test/native/deviceModules';
import { haptics } from './haptics';

it.each([
  ['selection', 'selection'],
  ['answer', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
] as const)("plays %s as %s within the system's settings", (event, type) => {
  haptics.trigger(event);

  expect(hapticsModule.trigger).toHaveBeenLastCalledWith(type, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
