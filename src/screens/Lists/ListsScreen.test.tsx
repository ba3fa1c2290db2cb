import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../test/renderApp';
import { renderNavigator } from '../../../test/renderNavigator';
import { seedPlace, WICKER_PARK } from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  setWritesFailing,
  type TestDiary,
} from '../../../test/testDiary';
import { encodeListLink } from '../../domain/encodeListLink';
import { createPlaceDraft } from '../../domain/place';
import { createList } from '../../store/actions/lists';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

async function openLists() {
  const { user } = await renderNavigator(diary);
  await openTab(user, 'Lists');
  return user;
}

/** Opens a list named Dates that holds a pinned place for each of `names`, then `otherIds`. */
async function openListOf(names: string[], otherIds: string[] = []) {
  const placeIds: string[] = [];
  for (const name of names) {
    placeIds.push(await seedPlace(diary, name, { location: WICKER_PARK }));
  }
  await createList(diary, 'Dates', [...placeIds, ...otherIds]);
  const user = await openLists();
  await pressButton(user, /^Dates,/);
  return user;
}

async function loadListedNames() {
  const { lists, places } = await act(() => loadStoredData(diary));
  return lists[0]?.placeIds.map(placeId => places.get(placeId)?.name);
}

describe('naming a list', () => {
  async function createNamedList(name: string) {
    const user = await openLists();
    await pressButton(user, 'New list');
    await user.paste(screen.getByLabelText('List name'), name);
    return user;
  }

  it('opens the new list', async () => {
    await pressButton(await createNamedList('Brunch'), 'Create');

    expect(
      await screen.findByRole('heading', { name: 'Brunch' }),
    ).toBeOnTheScreen();
  });

  it('refuses the name of another list', async () => {
    await createList(diary, 'Brunch');

    await pressButton(await createNamedList('BRUNCH'), 'Create');

    expect(
      screen.getByText('You already have a list with this name.'),
    ).toBeOnTheScreen();
  });

  it('keeps a name that could not be saved', async () => {
    const user = await createNamedList('Brunch');
    await setWritesFailing(diary, true);
    await pressButton(user, 'Create');
    await screen.findByText('Couldn’t save. Nothing was changed.');

    await pressButton(user, 'New list');

    expect(screen.getByLabelText('List name')).toHaveDisplayValue('Brunch');
  });
});

describe('list detail', () => {
  it('renames the list', async () => {
    const user = await openListOf(['Lula']);

    await pressButton(user, 'More');
    await pressButton(user, 'Rename list');
    await user.paste(screen.getByLabelText('List name'), 'Sundays');
    await pressButton(user, 'Save');

    expect(
      await screen.findByRole('heading', { name: 'Sundays' }),
    ).toBeOnTheScreen();
  });

  it('closes when the list is deleted', async () => {
    const user = await openListOf(['Lula']);

    await pressButton(user, 'More');
    await pressButton(user, 'Delete list');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
  });

  it('adds places from several searches', async () => {
    await seedPlace(diary, 'Café Olé');
    await seedPlace(diary, 'Kumo');
    const user = await openListOf(['Lula']);

    await pressButton(user, 'Add places');
    for (const query of ['kumo', 'cafe']) {
      await user.paste(screen.getByLabelText('Search your places'), query);
      await user.press(screen.getByRole('checkbox'));
    }
    await pressButton(user, 'Add 2 places');

    expect(await loadListedNames()).toEqual(['Lula', 'Kumo', 'Café Olé']);
  });

  it('stores the order after a drag', async () => {
    await openListOf(['Lula', 'Kumo', 'Fig']);

    fireEvent(screen.getByRole('button', { name: /^Lula,/ }), 'reorder', {
      from: 0,
      to: 2,
    });

    expect(await loadListedNames()).toEqual(['Kumo', 'Fig', 'Lula']);
  });

  it('moves a place through an accessibility action', async () => {
    await openListOf(['Lula', 'Kumo']);

    fireEvent(
      screen.getByRole('button', { name: /^Kumo,/ }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'Move up' },
      },
    );

    expect(await loadListedNames()).toEqual(['Kumo', 'Lula']);
  });

  it('restores a removed place at its index', async () => {
    const user = await openListOf(['Lula', 'Kumo', 'Fig']);
    await pressButton(user, 'Options for Kumo');
    await pressButton(user, 'Remove from list');
    expect(await loadListedNames()).toEqual(['Lula', 'Fig']);

    await pressButton(user, 'Undo');

    expect(await loadListedNames()).toEqual(['Lula', 'Kumo', 'Fig']);
  });
});

it('shows only the places of a list on the map', async () => {
  await seedPlace(diary, 'Unlisted', { location: WICKER_PARK });

  await pressButton(await openListOf(['Lula']), 'Show on the map');

  // With the other place, the two pins would form one cluster.
  expect(
    await screen.findByRole('button', { name: 'Lula, Want' }),
  ).toBeOnTheScreen();
});

describe('sharing', () => {
  it('sends instructions with the link', async () => {
    const shareText = jest.spyOn(diary.services.shareSheet, 'shareText');

    await pressButton(await openListOf(['Lula']), 'Share as link');

    expect(shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /choose “Paste a list link”\.\n\nplatemark:\/\/list\?d=/,
      ),
    );
  });

  it('warns about places without a pin', async () => {
    const user = await openListOf(
      ['Lula'],
      [await seedPlace(diary, 'Unpinned')],
    );

    await pressButton(user, 'Share as link');

    expect(screen.getByText(/^1 place needs a pin/)).toBeOnTheScreen();
  });

  it('warns about places after the first 50', async () => {
    const user = await openListOf(
      Array.from({ length: 52 }, (_, index) => `Place ${index}`),
    );

    await pressButton(user, 'Share as link');

    expect(
      screen.getByText(
        'A link holds up to 50 places, so the last 2 won’t fit.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('pasting a link', () => {
  const { url } = encodeListLink('Crawl', [
    createPlaceDraft({ name: 'Lula', location: WICKER_PARK }),
    createPlaceDraft({ name: 'Kumo', location: WICKER_PARK }),
  ]);

  async function pasteText(text: string) {
    const user = await openLists();
    await pressButton(user, 'Paste a list link');
    await user.paste(screen.getByLabelText('Link or message'), text);
    await pressButton(user, 'Preview');
    return user;
  }

  it('marks the places that the user has', async () => {
    await seedPlace(diary, 'lula', { location: WICKER_PARK });

    await pasteText(`Try these: ${url}`);

    expect(screen.getAllByText('Saved')).toHaveLength(1);
  });

  it('opens the imported list', async () => {
    await pressButton(await pasteText(url), 'Import 2 places');

    expect(
      await screen.findByRole('button', { name: 'Share as link' }),
    ).toBeOnTheScreen();
    expect(await loadListedNames()).toEqual(['Lula', 'Kumo']);
  });

  it('writes nothing when cancelled', async () => {
    await pressButton(await pasteText(url), 'Cancel');

    expect(await loadStoredData(diary)).toMatchObject({
      lists: [],
      places: new Map(),
    });
  });

  it('says that a truncated link cannot be read', async () => {
    await pasteText(url.slice(0, -10));

    expect(screen.getByText('This list link can’t be read.')).toBeOnTheScreen();
  });

  it('says that a text has no link', async () => {
    await pasteText('See you at eight');

    expect(screen.getByText(/^There’s no list link here/)).toBeOnTheScreen();
  });
});

describe('Add to list', () => {
  async function openSheet(placeId: string) {
    const { user, navigation } = await renderNavigator(diary);
    act(() => navigation.navigate('PlaceDetail', { placeId }));
    await pressButton(user, 'Add to list');
    return user;
  }

  it('toggles the place in a list', async () => {
    await createList(diary, 'Dates');
    const user = await openSheet(await seedPlace(diary, 'Lula'));

    await user.press(screen.getByRole('checkbox', { name: /^Dates/ }));
    expect(await loadListedNames()).toEqual(['Lula']);

    await user.press(screen.getByRole('checkbox', { name: /^Dates/ }));
    expect(await loadListedNames()).toEqual([]);
  });

  it('creates a list with the place', async () => {
    const user = await openSheet(await seedPlace(diary, 'Lula'));

    await pressButton(user, 'New list');
    await user.paste(screen.getByLabelText('List name'), 'Dates');
    await pressButton(user, 'Create');

    expect(
      await screen.findByRole('checkbox', { name: 'Dates, 1 place' }),
    ).toBeChecked();
  });
});
