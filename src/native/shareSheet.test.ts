import { shareModule } from '../../test/native/documentModules';
import { shareSheet } from './shareSheet';

beforeEach(() => shareModule.open.mockResolvedValue({ success: true }));

it('shares text as a message', async () => {
  expect(await shareSheet.shareText('platemark://list?d=eJw')).toBe(true);
  expect(shareModule.open).toHaveBeenLastCalledWith({
    message: 'platemark://list?d=eJw',
    failOnCancel: false,
  });
});

it('shares files as file URIs, without file names', async () => {
  await shareSheet.shareFiles(['/cache/a b.csv', '/cache/c.csv'], 'text/csv');

  expect(shareModule.open).toHaveBeenLastCalledWith({
    urls: ['file:///cache/a%20b.csv', 'file:///cache/c.csv'],
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('resolves to false when the user cancels', async () => {
  shareModule.open.mockResolvedValue({ success: false, message: 'CANCELED' });

  expect(await shareSheet.shareText('text')).toBe(false);
});
