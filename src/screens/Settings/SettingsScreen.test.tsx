import { act, screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/advanceTime';
import {
  launchApp,
  openTab,
  pressButton,
  renderApp,
  type User,
} from '../../../test/renderApp';
import { seedPlace, seedPro, seedVisit } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  type TestDiary,
} from '../../../test/testDiary';
import {
  completeOnboarding,
  updateSettings,
} from '../../store/actions/settings';

const CLOUD_BACKUP_SWITCH = 'Include in iPhone backups';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

async function navigateToSettings(user: User) {
  await openTab(user, 'Diary');
  await pressButton(user, 'Settings');
  return user;
}

const openSettings = async () => navigateToSettings(await renderApp(diary));
const findRadio = (name: string) => screen.findByRole('radio', { name });

it('shows the date of the last backup', async () => {
  await updateSettings(diary, { lastBackupAt: '2026-11-12T12:00:00.000Z' });

  await openSettings();

  expect(screen.getByText(/^Last backup: 1[23] Nov 2026$/)).toBeOnTheScreen();
});

it('has no iPhone backup switch on Android', async () => {
  diary.services.platform = 'android';

  await openSettings();

  expect(screen.queryByLabelText(CLOUD_BACKUP_SWITCH)).toBeNull();
});

it('shows a lapse without a restart', async () => {
  await seedPro(diary);
  diary.services.connectivity.setOnline(false);
  await openSettings();
  await screen.findByText('You’re on the yearly plan.');

  diary.services.clock.setTime(new Date('2028-02-01T00:00:00Z'));
  await act(async () => {
    diary.services.lifecycle.enterForeground();
    await jest.advanceTimersByTimeAsync(0);
  });

  expect(screen.getByText('See plans')).toBeOnTheScreen();
});

describe('Appearance', () => {
  it('opens the paywall for a locked icon', async () => {
    const user = await openSettings();
    await pressButton(user, /^Appearance/);

    await user.press(await findRadio('Basil icon, needs Pro'));

    expect(await screen.findByText('Pick your own icon')).toBeOnTheScreen();
  });

  it('sets the app icon with Pro', async () => {
    await seedPro(diary);
    const setIcon = jest.spyOn(diary.services.appIcon, 'setIcon');
    const user = await openSettings();
    await pressButton(user, /^Appearance/);

    await user.press(await findRadio('Basil icon'));

    await screen.findByRole('radio', { name: 'Basil icon', checked: true });
    expect(setIcon.mock.calls).toEqual([['basil']]);
  });
});

describe('People', () => {
  async function openMenuOfMaya() {
    const placeId = await seedPlace(diary, 'Osteria');
    await seedVisit(diary, placeId, { companionNames: ['Maya'] });
    await seedVisit(diary, placeId, { companionNames: ['Theo'] });
    const user = await openSettings();
    await pressButton(user, /^People/);
    await pressButton(user, /Maya/);
    return user;
  }

  it('merges one person into another', async () => {
    const user = await openMenuOfMaya();

    await pressButton(user, /^Merge with/);
    await user.press(await findRadio('Theo'));
    await pressButton(user, 'Merge');

    expect(
      await screen.findByRole('button', { name: '2 visits' }),
    ).toHaveTextContent(/Theo/);
  });

  it('offers a merge when a new name is taken', async () => {
    const user = await openMenuOfMaya();
    await pressButton(user, 'Rename');

    await user.paste(await screen.findByLabelText('Name'), 'theo');
    await pressButton(user, 'Save');

    expect(
      await screen.findByText('Theo is already in your diary'),
    ).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  async function submitDeletion(typedText: string) {
    await seedPlace(diary, 'Osteria');
    const user = await openSettings();
    await pressButton(user, 'Delete all data');
    await user.paste(
      await screen.findByLabelText('Type DELETE to confirm'),
      typedText,
    );
    await pressButton(user, 'Delete everything');
  }

  it('refuses any other word', async () => {
    await submitDeletion('yes');

    await screen.findByText('Type DELETE in capital letters.');
    expect((await loadStoredData(diary)).places.size).toBe(1);
  });

  it('deletes the diary and says that Pro is kept', async () => {
    await seedPro(diary);

    await submitDeletion('DELETE');

    await screen.findByText(/You still have Pro/);
    expect((await loadStoredData(diary)).places.size).toBe(0);
  });
});

describe('the iPhone backup question', () => {
  const queryQuestion = () => screen.queryByText(`${CLOUD_BACKUP_SWITCH}?`);
  const advancePastDelay = () => advanceTime(2000);

  async function launchWithPlaces(placeCount: number) {
    await completeOnboarding(diary);
    for (let index = 0; index < placeCount; index += 1) {
      await seedPlace(diary, `Place ${index}`, {
        location: { lat: 41 + index, lng: -87 },
      });
    }
    return launchApp(diary.services);
  }

  it.each([
    ['Include', true],
    ['Keep it out', false],
  ])('saves the answer "%s"', async (answer, expectedValue) => {
    const user = await launchWithPlaces(5);
    await advancePastDelay();

    await pressButton(user, answer);

    const { settings } = await loadStoredData(diary);
    expect(settings.isIncludedInCloudBackup).toBe(expectedValue);
  });

  it('is not asked with four places', async () => {
    await launchWithPlaces(4);

    await advancePastDelay();

    expect(queryQuestion()).toBeNull();
  });

  it('is not asked again after an answer', async () => {
    await updateSettings(diary, { isIncludedInCloudBackup: false });
    await launchWithPlaces(5);

    await advancePastDelay();

    expect(queryQuestion()).toBeNull();
  });

  it('is not asked on Android', async () => {
    diary.services.platform = 'android';
    await launchWithPlaces(5);

    await advancePastDelay();

    expect(queryQuestion()).toBeNull();
  });

  it('waits until the tabs are showing', async () => {
    const user = await navigateToSettings(await launchWithPlaces(5));
    await advancePastDelay();
    expect(queryQuestion()).toBeNull();

    await pressButton(user, 'Back');
    await advancePastDelay();

    expect(queryQuestion()).toBeOnTheScreen();
  });

  it('waits until an open sheet is closed', async () => {
    const user = await launchWithPlaces(5);
    await pressButton(user, /^Price/);
    await advancePastDelay();
    expect(queryQuestion()).toBeNull();

    await pressButton(user, 'Close');
    await advancePastDelay();

    expect(queryQuestion()).toBeOnTheScreen();
  });
});
