import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { createPickedVideo } from '../../../test/fakeMedia';
import { activeVideoPlayers } from '../../../test/fakeVideo';
import { pressButton } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import { seedPlace, seedPro, seedVisit, stagePhotos } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { stageMedia } from '../../store/actions/media';
import { deleteVisit } from '../../store/actions/visits';

const VIDEO_INDEX = 2;

let diary: TestDiary;
let visitId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  await seedPro(diary);
  const pickedVideo = await createPickedVideo(diary.services.fileSystem, 12);
  visitId = await seedVisit(diary, await seedPlace(diary, 'Osteria'), {
    media: [
      ...(await stagePhotos(diary, 2)),
      await stageMedia(diary, pickedVideo),
    ],
  });
});

const flushAnimationFrames = () => advanceTime(100);

async function openViewer(mediaIndex: number) {
  const app = await renderNavigator(diary);
  act(() => app.navigation.navigate('MediaViewer', { visitId, mediaIndex }));
  await flushAnimationFrames();
  return app;
}

function countPlayingVideos(): number {
  return [...activeVideoPlayers].filter(player => player.playing).length;
}

it('opens on the requested item', async () => {
  await openViewer(1);

  expect(screen.getByRole('img', { name: 'Photo 2 of 3' })).toBeOnTheScreen();
});

it('moves to the next item', async () => {
  const { user } = await openViewer(0);

  await pressButton(user, 'Next');

  expect(
    await screen.findByRole('heading', { name: '2 of 3' }),
  ).toBeOnTheScreen();
});

it('disables Previous on the first item', async () => {
  await openViewer(0);

  expect(screen.getByRole('button', { name: 'Previous' })).toBeDisabled();
});

it('says so when the visit is deleted', async () => {
  await openViewer(0);

  await act(() => deleteVisit(diary, visitId));

  expect(await screen.findByText('Nothing to show')).toBeOnTheScreen();
});

describe('video', () => {
  it('plays when it is opened', async () => {
    await openViewer(VIDEO_INDEX);

    expect(countPlayingVideos()).toBe(1);
  });

  it.each(['Pause', 'Previous', 'Close'])('stops on %s', async buttonName => {
    const { user } = await openViewer(VIDEO_INDEX);

    await pressButton(user, buttonName);
    await flushAnimationFrames();

    expect(countPlayingVideos()).toBe(0);
  });

  it('stops when another screen opens over the viewer', async () => {
    const { navigation } = await openViewer(VIDEO_INDEX);

    act(() => navigation.navigate('Privacy'));

    expect(countPlayingVideos()).toBe(0);
  });

  it('explains a file that cannot be loaded', async () => {
    await openViewer(VIDEO_INDEX);

    act(() => activeVideoPlayers.forEach(player => player.failToLoad()));

    expect(screen.getByText('This video can’t be played')).toBeOnTheScreen();
  });
});
