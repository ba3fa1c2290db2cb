import { screen } from '@testing-library/react-native';
import fs from 'node:fs';
import type { NodeServices } from '../test/nodeServices';
import { launchApp, pressButton, renderApp } from '../test/renderApp';
import { createTestServices, openTestDiary } from '../test/testDiary';
import { DIARY_DATABASE_NAME } from './services/database';

it('opens on the Map tab after onboarding', async () => {
  await renderApp(await openTestDiary());

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

describe('with an unreadable database', () => {
  const CONTENT = 'x'.repeat(4096);
  let services: NodeServices;

  beforeEach(() => {
    services = createTestServices();
    const { diaryDirectory } = services.fileSystem;
    fs.mkdirSync(diaryDirectory);
    fs.writeFileSync(`${diaryDirectory}/${DIARY_DATABASE_NAME}`, CONTENT);
  });

  it('says that the diary cannot be opened', async () => {
    await launchApp(services);

    expect(screen.getByText('Your diary can’t be opened')).toBeOnTheScreen();
  });

  it('shares a copy of the file', async () => {
    const shareFiles = jest.spyOn(services.shareSheet, 'shareFiles');
    const user = await launchApp(services);

    await pressButton(user, 'Share the diary file');

    const sharedPaths = shareFiles.mock.lastCall?.[0] ?? [];
    expect(sharedPaths.map(path => fs.readFileSync(path, 'utf8'))).toEqual([
      CONTENT,
    ]);
  });
});

it('opens the diary when a failed open is retried', async () => {
  const diary = await openTestDiary();
  jest
    .spyOn(diary.services.databases, 'openDiary')
    .mockRejectedValueOnce(new Error('The disk is busy.'));
  const user = await renderApp(diary);

  await pressButton(user, 'Try again');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});
