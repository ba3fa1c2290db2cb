import { act, screen } from '@testing-library/react-native';
import { createPickedPhoto } from '../../../test/fakeMedia';
import { sharePlace, writeInboxFile } from '../../../test/inbox';
import { launchApp, pressButton, renderApp } from '../../../test/renderApp';
import { seedPlace, seedRankedPlace, WICKER_PARK } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  type TestDiary,
} from '../../../test/testDiary';
import { LOG_VISIT_LINK } from '../../domain/logVisitLink';
import { succeed } from '../../domain/result';

const RANKING_QUESTION = 'Which did you prefer?';
const LIST_LINK = 'platemark://list?d=truncated';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
  diary.services.geolocation.setCoordinates(WICKER_PARK);
  await seedRankedPlace(diary, 'Osteria', { location: WICKER_PARK });
});

function runAndSettle(trigger: () => void) {
  return act(async () => {
    trigger();
    await jest.advanceTimersByTimeAsync(0);
  });
}

function enterForeground() {
  return runAndSettle(() => diary.services.lifecycle.enterForeground());
}

function deliverLink(url: string) {
  return runAndSettle(() => diary.services.links.deliverLink(url));
}

async function loadPlaces() {
  return [...(await loadStoredData(diary)).places.values()];
}

describe('a shared place', () => {
  it('is announced on the return to the foreground', async () => {
    await renderApp(diary);
    await sharePlace(diary, { name: 'Taqueria' });

    await enterForeground();

    expect(await screen.findByText('Saved Taqueria')).toBeOnTheScreen();
  });

  it('is saved at once while an editor is open', async () => {
    await renderApp(diary);
    await deliverLink(LOG_VISIT_LINK);
    await sharePlace(diary, { name: 'Taqueria', status: 'been' });

    await enterForeground();

    expect(await loadPlaces()).toHaveLength(2);
  });

  it('is ranked only after the open editor closes', async () => {
    const user = await renderApp(diary);
    await deliverLink(LOG_VISIT_LINK);
    await sharePlace(diary, { name: 'Taqueria', status: 'been' });
    await enterForeground();
    expect(screen.queryByText(RANKING_QUESTION)).toBeNull();

    await pressButton(user, 'Cancel');

    expect(await screen.findByText(RANKING_QUESTION)).toBeOnTheScreen();
  });

  it('is ranked only after onboarding', async () => {
    await sharePlace(diary, { name: 'Taqueria', status: 'been' });
    const user = await launchApp(diary.services);
    expect(screen.queryByText(RANKING_QUESTION)).toBeNull();

    await pressButton(user, 'Skip');
    await pressButton(user, 'Continue');

    expect(await screen.findByText(RANKING_QUESTION)).toBeOnTheScreen();
  });

  it('is reported when its file is unreadable', async () => {
    await writeInboxFile(diary, 'a.json', '{');

    await renderApp(diary);

    expect(
      await screen.findByText('A shared place couldn’t be read'),
    ).toBeOnTheScreen();
  });
});

describe('a shared duplicate', () => {
  beforeEach(() =>
    sharePlace(diary, { name: 'osteria', note: 'Terrace', ...WICKER_PARK }),
  );

  it('can be merged', async () => {
    await pressButton(await renderApp(diary), 'Merge');

    expect(await loadPlaces()).toMatchObject([{ note: 'Terrace' }]);
  });

  it('can be kept beside the saved place', async () => {
    await pressButton(await renderApp(diary), 'Keep both');

    expect(await loadPlaces()).toHaveLength(2);
  });

  it('is asked about again at the next launch after Cancel', async () => {
    await pressButton(await renderApp(diary), 'Cancel');
    screen.unmount();

    await renderApp(diary);

    expect(
      await screen.findByText('You already have Osteria'),
    ).toBeOnTheScreen();
  });
});

describe('a list link', () => {
  const REFUSAL = /This list link can.t be read/;

  it('opens Import list from a cold start', async () => {
    diary.services.links.deliverLink(LIST_LINK);

    await renderApp(diary);

    expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
  });

  it('opens Import list when it is shared in a message', async () => {
    await sharePlace(diary, { text: `Try these!\n${LIST_LINK}` });

    await renderApp(diary);

    expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
  });
});

it('opens the visit editor with the nearest place from a cold start', async () => {
  await seedPlace(diary, 'Far away', { location: { lat: 10, lng: 10 } });
  diary.services.links.deliverLink(LOG_VISIT_LINK);

  await pressButton(await renderApp(diary), 'Save visit');

  expect(await loadPlaces()).toMatchObject([
    { name: 'Osteria', visitCount: 1 },
    { visitCount: 0 },
  ]);
});

describe('the widget link in a running app', () => {
  const FLORENCE = { lat: 43.77, lng: 11.25 };

  it('restarts an unchanged visit editor at the current position', async () => {
    await seedPlace(diary, 'Trattoria', { location: FLORENCE });
    await renderApp(diary);
    await deliverLink(LOG_VISIT_LINK);
    diary.services.geolocation.setCoordinates(FLORENCE);

    await deliverLink(LOG_VISIT_LINK);

    expect(
      await screen.findByRole('button', { name: /^Change place: Trattoria/ }),
    ).toBeOnTheScreen();
  });

  it('keeps what was typed in the visit editor', async () => {
    const user = await renderApp(diary);
    await deliverLink(LOG_VISIT_LINK);
    await user.paste(screen.getByLabelText('Note'), 'Terrace');

    await deliverLink(LOG_VISIT_LINK);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Terrace');
  });

  it('keeps the photos that are being picked in the visit editor', async () => {
    const user = await renderApp(diary);
    const { fileSystem, mediaPicker } = diary.services;
    const result = succeed([await createPickedPhoto(fileSystem)]);
    let closePicker = () => {};
    jest.spyOn(mediaPicker, 'pickMedia').mockReturnValue(
      new Promise(resolve => {
        closePicker = () => resolve(result);
      }),
    );
    await deliverLink(LOG_VISIT_LINK);
    await pressButton(user, /^Add photos/);

    await deliverLink(LOG_VISIT_LINK);
    await runAndSettle(closePicker);

    expect(
      screen.getByRole('button', { name: /^Remove photo/ }),
    ).toBeOnTheScreen();
  });

  it('closes a sheet that would cover the visit editor', async () => {
    await pressButton(await renderApp(diary), 'Price');

    await deliverLink(LOG_VISIT_LINK);

    expect(screen.queryByText('Cheap eats')).toBeNull();
  });
});
