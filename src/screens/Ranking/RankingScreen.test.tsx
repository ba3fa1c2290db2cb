import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { advanceTime } from '../../../test/advanceTime';
import {
  openTab,
  pressButton,
  renderApp,
  type User,
} from '../../../test/renderApp';
import { seedPlace, seedRankedPlace } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { getRankedPlaces } from '../../store/selectors';

const TIE = 'Too close to call';
const PREFER_NEW = /^Prefer Newcomer/;

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

async function startQueue(
  rankedNames = ['Alder', 'Birch', 'Cedar'],
  unrankedNames = ['Newcomer'],
) {
  for (const name of rankedNames) {
    await seedRankedPlace(diary, name);
  }
  for (const name of unrankedNames) {
    await seedPlace(diary, name, { status: 'been' });
  }
  const user = await renderApp(diary);
  await openTab(user, 'Diary');
  await pressButton(user, /to rank$|Start ranking/);
  return user;
}

/** Presses a button and waits until the screen accepts the next tap. */
async function pressAndSettle(user: User, name: string | RegExp) {
  await pressButton(user, name);
  await advanceTime(300);
  await advanceTime(300);
}

async function loadRankedNames() {
  return getRankedPlaces(await loadStoredData(diary)).map(place => place.name);
}

function getCard(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^Prefer ${name}`) });
}

it('shows "#1 of 1" without a question when nothing is ranked', async () => {
  await startQueue([]);

  expect(await screen.findByText('#1 of 1')).toBeOnTheScreen();
});

it('saves the rank that the answers determine', async () => {
  const user = await startQueue();

  await pressAndSettle(user, PREFER_NEW);
  await pressAndSettle(user, /^Prefer Alder/);

  expect(screen.getByText('#2 of 4')).toBeOnTheScreen();
  expect(await loadRankedNames()).toEqual([
    'Alder',
    'Newcomer',
    'Birch',
    'Cedar',
  ]);
});

it('writes nothing when the place is skipped after an answer', async () => {
  const user = await startQueue();

  await pressAndSettle(user, PREFER_NEW);
  await pressAndSettle(user, 'Skip');

  expect(screen.getByText('1 place to rank')).toBeOnTheScreen();
  expect(await loadRankedNames()).toEqual(['Alder', 'Birch', 'Cedar']);
});

it('triggers a haptic for an answer', async () => {
  const trigger = jest.spyOn(diary.services.haptics, 'trigger');
  const user = await startQueue();

  await pressAndSettle(user, PREFER_NEW);

  expect(trigger.mock.calls).toEqual([['answer']]);
});

it('ignores a second tap that lands on the next question', async () => {
  const user = await startQueue();
  await pressButton(user, PREFER_NEW);
  await advanceTime(300);
  expect(getCard('Alder')).toBeOnTheScreen();

  await pressAndSettle(user, PREFER_NEW);

  expect(getCard('Alder')).toBeOnTheScreen();
});

it('returns to the previous question on Undo', async () => {
  const user = await startQueue();
  await pressAndSettle(user, PREFER_NEW);

  await pressAndSettle(user, 'Undo');

  expect(getCard('Birch')).toBeOnTheScreen();
});

it('undoes an answer on the Android back button', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const user = await startQueue();
  await pressAndSettle(user, PREFER_NEW);

  const latestListener = addListener.mock.lastCall?.[1];
  await act(async () => {
    latestListener?.({ type: 'hardwareBackPress', timeStamp: 0 });
    await jest.advanceTimersByTimeAsync(0);
  });
  platform.restore();

  expect(getCard('Birch')).toBeOnTheScreen();
});

it('keeps the answers for a retry when the write fails', async () => {
  const user = await startQueue();
  await setWritesFailing(diary, true);
  await pressAndSettle(user, TIE);
  expect(screen.getByText('Couldn’t save the rank')).toBeOnTheScreen();

  await setWritesFailing(diary, false);
  await pressAndSettle(user, 'Try again');

  expect(screen.getByText('#3 of 4')).toBeOnTheScreen();
});

it('keeps the old rank when a re-rank is skipped', async () => {
  const user = await startQueue();
  await pressAndSettle(user, TIE);

  await pressAndSettle(user, 'Rank again');
  await pressAndSettle(user, PREFER_NEW);
  await pressAndSettle(user, 'Skip');

  expect(await loadRankedNames()).toEqual([
    'Alder',
    'Birch',
    'Newcomer',
    'Cedar',
  ]);
});

describe('a queue', () => {
  const QUEUE = ['Newcomer', 'Second', 'Third'];

  it('continues with the next place', async () => {
    const user = await startQueue(['Alder'], QUEUE);
    await pressAndSettle(user, TIE);

    await pressAndSettle(user, 'Next');

    expect(getCard('Second')).toBeOnTheScreen();
  });

  it('skips one place on a double tap', async () => {
    const user = await startQueue(['Alder'], QUEUE);

    await pressButton(user, 'Skip');
    await pressAndSettle(user, 'Skip');

    expect(getCard('Second')).toBeOnTheScreen();
  });

  it('can be left before its end', async () => {
    const user = await startQueue(['Alder'], QUEUE);
    await pressAndSettle(user, TIE);

    await pressAndSettle(user, 'Finish later');

    expect(screen.getByText('2 places to rank')).toBeOnTheScreen();
  });
});
