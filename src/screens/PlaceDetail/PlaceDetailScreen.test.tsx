import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import { openTab, pressButton, type User } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import {
  getPlace,
  getRankedNames,
  seedPlace,
  seedPro,
  seedRankedPlace,
  seedVisit,
  stagePhotos,
  WICKER_PARK,
} from '../../../test/seed';
import {
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { setEmojiAvatar } from '../../store/actions/avatars';
import { createList } from '../../store/actions/lists';

let diary: TestDiary;
let osteriaId: string;

beforeEach(async () => {
  diary = await openTestDiary();
  osteriaId = await seedRankedPlace(diary, 'Osteria', {
    location: WICKER_PARK,
  });
});

async function openDetail(placeId = osteriaId) {
  const app = await renderNavigator(diary);
  act(() => app.navigation.navigate('PlaceDetail', { placeId }));
  await advanceTime(0);
  return app;
}

async function chooseFromMenu(user: User, name: string | RegExp) {
  await pressButton(user, 'More');
  await pressButton(user, name);
}

describe('header', () => {
  it('shows the rank and the score', async () => {
    const placeId = await seedRankedPlace(diary, 'Taqueria');
    await seedRankedPlace(diary, 'Cellar');

    await openDetail(placeId);

    expect(screen.getByText('#2 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Score 6.7' })).toBeOnTheScreen();
  });

  it('starts ranking an unranked place', async () => {
    const placeId = await seedPlace(diary, 'Cellar', { status: 'been' });
    const { user, navigation } = await openDetail(placeId);

    await pressButton(user, 'Rank it');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Ranking',
      params: { placeIds: [placeId] },
    });
  });

  it('marks a Want place as Been before ranking it', async () => {
    const placeId = await seedPlace(diary, 'Cellar');
    const { user, navigation } = await openDetail(placeId);

    await pressButton(user, 'Mark as Been');

    expect(getPlace(diary, placeId).status).toBe('been');
    expect(navigation.getCurrentRoute()?.name).toBe('Ranking');
  });

  it('opens the pin screen for a place without a pin', async () => {
    const placeId = await seedPlace(diary, 'Cellar');
    const { user, navigation } = await openDetail(placeId);

    await pressButton(user, 'Needs a pin');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Pin',
      params: { placeId },
    });
  });
});

describe('tabs', () => {
  it('opens a visit in the editor', async () => {
    const visitId = await seedVisit(diary, osteriaId, {
      spent: 8650,
      companionNames: ['Maya'],
    });
    const { user, navigation } = await openDetail();

    await pressButton(user, 'Sat 19 December 2026 · $86.50 · Maya');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'VisitEditor',
      params: { visitId },
    });
  });

  it('shows a visit that is saved while the screen is open', async () => {
    await openDetail();

    await act(() => seedVisit(diary, osteriaId, { note: 'Window table' }));

    expect(await screen.findByText('Window table')).toBeOnTheScreen();
  });

  it('loads the visits when a failed query is retried', async () => {
    await seedVisit(diary, osteriaId, { note: 'Window table' });
    const { user, navigation } = await renderNavigator(diary);
    jest
      .spyOn(diary.database, 'runExclusive')
      .mockRejectedValueOnce(new Error('The disk is busy.'));
    act(() => navigation.navigate('PlaceDetail', { placeId: osteriaId }));

    await pressButton(user, 'Try again');

    expect(await screen.findByText('Window table')).toBeOnTheScreen();
  });

  it('counts the orders of a dish across visits', async () => {
    const dishes = [{ name: 'Ravioli', again: false }];
    await seedVisit(diary, osteriaId, { dishes });
    await seedVisit(diary, osteriaId, { dishes });
    const { user } = await openDetail();

    await openTab(user, 'Dishes');

    expect(screen.getByText(/^Ordered 2 times/)).toBeOnTheScreen();
  });

  it('explains a missing area while offline', async () => {
    diary.store.setState({ isOnline: false });
    const placeId = await seedPlace(diary, 'Cellar', { location: WICKER_PARK });

    await openDetail(placeId);

    expect(screen.getByText('—')).toBeOnTheScreen();
    expect(screen.getByText(/once you’re back online/)).toBeOnTheScreen();
  });

  it('shows only the lists that hold the place', async () => {
    await createList(diary, 'Date night', [osteriaId]);
    await createList(diary, 'Brunch', []);
    const { user } = await openDetail();

    await openTab(user, 'About');

    expect(
      screen.getByRole('button', { name: 'Date night' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Brunch' })).toBeNull();
  });

  it('opens the source link', async () => {
    const sourceUrl = 'https://maps.apple.com/?q=Cellar';
    const openUrl = jest.spyOn(diary.services.links, 'openUrl');
    const { user } = await openDetail(
      await seedPlace(diary, 'Cellar', { sourceUrl }),
    );

    await user.press(screen.getByRole('link', { name: /maps\.apple\.com/ }));

    expect(openUrl).toHaveBeenCalledWith(sourceUrl);
  });
});

describe('menu', () => {
  it('clears the rank and keeps the visits when moving to Want', async () => {
    await seedVisit(diary, osteriaId);
    const { user } = await openDetail();

    await chooseFromMenu(user, 'Move to Want');
    await pressButton(user, 'Move to Want');

    expect(getRankedNames(diary)).toEqual([]);
    expect(getPlace(diary, osteriaId)).toMatchObject({
      status: 'want',
      visitCount: 1,
    });
  });

  it('names the visits and photos before deleting', async () => {
    await seedVisit(diary, osteriaId, { media: await stagePhotos(diary, 2) });
    const { user } = await openDetail();

    await chooseFromMenu(user, 'Delete place');

    expect(await screen.findByText(/1 visit and 2 photos/)).toBeOnTheScreen();
  });

  it('goes back after deleting', async () => {
    const { user, navigation } = await openDetail();

    await chooseFromMenu(user, 'Delete place');
    await pressButton(user, 'Delete');

    expect(diary.store.getState().places.size).toBe(0);
    expect(navigation.getCurrentRoute()?.name).toBe('Map');
  });

  it('stays open and reports a failed deletion', async () => {
    const { user, navigation } = await openDetail();
    await setWritesFailing(diary, true);

    await chooseFromMenu(user, 'Delete place');
    await pressButton(user, 'Delete');

    expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(navigation.getCurrentRoute()?.name).toBe('PlaceDetail');
  });
});

describe('avatar', () => {
  it('opens the paywall on the free tier', async () => {
    const { user, navigation } = await openDetail();

    await chooseFromMenu(user, /^Set avatar/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { feature: 'avatars' },
    });
  });

  it('sets an emoji with Pro', async () => {
    await seedPro(diary);
    const { user } = await openDetail();

    await chooseFromMenu(user, 'Set avatar');
    await user.press(screen.getByRole('radio', { name: '🍕' }));

    expect(getPlace(diary, osteriaId).avatar).toEqual({
      kind: 'emoji',
      emoji: '🍕',
    });
  });

  it('sets a photo with Pro', async () => {
    await seedPro(diary);
    const { user } = await openDetail();

    await chooseFromMenu(user, 'Set avatar');
    await pressButton(user, 'Choose a photo');

    expect(getPlace(diary, osteriaId).avatar?.kind).toBe('photo');
  });

  it('is removable after Pro has lapsed', async () => {
    await seedPro(diary);
    await setEmojiAvatar(diary, osteriaId, '🍕');
    diary.store.setState({ entitlement: null });
    const { user } = await openDetail();

    await chooseFromMenu(user, 'Remove avatar');

    expect(getPlace(diary, osteriaId).avatar).toBeNull();
  });
});
