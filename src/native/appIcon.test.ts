import { appIconModule } from '../../test/native/appModules';
import { appIcon } from './appIcon';

test('passes the icon name to the native module', async () => {
  await appIcon.setIcon('midnight');

  expect(appIconModule.setIcon).toHaveBeenCalledWith('midnight');
});

test('rejects when the system refuses the icon', async () => {
  appIconModule.setIcon.mockRejectedValueOnce(new Error('Unsupported'));

  await expect(appIcon.setIcon('basil')).rejects.toThrow('Unsupported');
});
