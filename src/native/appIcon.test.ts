import { appIconModule } from '../../test/native/appModules';
import { appIcon } from './appIcon';

it('passes the icon name to the native module', async () => {
  await appIcon.setIcon('midnight');

  expect(appIconModule.setIcon).toHaveBeenCalledWith('midnight');
});

it('rejects when the system refuses the icon', async () => {
  appIconModule.setIcon.mockRejectedValueOnce(new Error('Unsupported'));

  await expect(appIcon.setIcon('basil')).rejects.toThrow('Unsupported');
});
