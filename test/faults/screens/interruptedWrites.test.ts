import { screen } from '@testing-library/react-native';
import { encodeListLink } from '../../../src/domain/encodeListLink';
import { createPlaceDraft } from '../../../src/domain/place';
import { WICKER_PARK } from '../../seed';
import { advanceTime, renderLinkedDiary, type AppDriver } from './appDriver';
import { openPinScreen } from './writeControls';

const OAK = { name: 'Oak', location: WICKER_PARK };
const LIST_LINK = encodeListLink('Trip', [createPlaceDraft(OAK)]).url;

/** Covers the pause with which Pin shows that it has saved. */
const SETTLE_DURATION_MS = 600;

interface ClosingWrite {
  name: string;
  /** Leads from the Map to the state in which one tap on `label` writes and closes the screen. */
  open: (app: AppDriver) => Promise<void>;
  label: string;
  /** The stack after an uninterrupted write. */
  expectedRouteNames: string[];
}

async function openStoredVisit(app: AppDriver) {
  await app.navigate('PlaceDetail', { placeId: app.ids.fig });
  await app.navigate('VisitEditor', { visitId: app.ids.visit });
}

const CLOSING_WRITES: ClosingWrite[] = [
  {
    name: 'a first visit',
    open: app => app.navigate('VisitEditor', { placeId: app.ids.wantPlace }),
    label: 'Save visit',
    expectedRouteNames: ['Tabs', 'PlaceDetail', 'Ranking'],
  },
  {
    name: 'an edited visit',
    async open(app) {
      await openStoredVisit(app);
      await app.paste('Note', 'Terrace');
    },
    label: 'Save visit',
    expectedRouteNames: ['Tabs', 'PlaceDetail'],
  },
  {
    name: 'the deletion of a visit',
    async open(app) {
      await openStoredVisit(app);
      await app.press('Delete visit');
    },
    label: 'Delete',
    expectedRouteNames: ['Tabs', 'PlaceDetail'],
  },
  {
    name: 'a new Been place',
    async open(app) {
      await app.navigate('AddPlace');
      await app.navigate('PlaceEditor', { draft: { ...OAK, status: 'been' } });
    },
    label: 'Save place',
    expectedRouteNames: ['Tabs', 'Ranking'],
  },
  {
    name: 'a new place for a visit',
    async open(app) {
      await app.navigate('VisitEditor', { placeId: app.ids.fig });
      await app.navigate('PlaceEditor', { draft: OAK, isForVisit: true });
    },
    label: 'Save place',
    expectedRouteNames: ['Tabs', 'VisitEditor'],
  },
  {
    name: 'an edited place',
    async open(app) {
      await app.navigate('PlaceDetail', { placeId: app.ids.fig });
      await app.navigate('PlaceEditor', { placeId: app.ids.fig });
      await app.paste('Name', 'Oak');
    },
    label: 'Save place',
    expectedRouteNames: ['Tabs', 'PlaceDetail'],
  },
  {
    name: 'a pin',
    open: openPinScreen,
    label: 'Confirm pin',
    expectedRouteNames: ['Tabs'],
  },
];

let app: AppDriver;

beforeEach(async () => {
  app = await renderLinkedDiary();
});

async function interruptWrite(label: string, interrupt: () => Promise<void>) {
  const releaseLock = await app.holdDatabaseLock();
  await app.press(label);
  await interrupt();
  await releaseLock();
  await advanceTime(SETTLE_DURATION_MS);
}

const openListLink = () => app.navigate('ImportList', { text: LIST_LINK });

it.each(CLOSING_WRITES)(
  'a list link that opens during the write of $name stays above its result',
  async ({ open, label, expectedRouteNames }) => {
    await open(app);

    await interruptWrite(label, openListLink);

    expect(app.getRouteNames()).toEqual([...expectedRouteNames, 'ImportList']);
  },
);

it('a visit editor that opens during a list import stays above the list', async () => {
  await openListLink();

  await interruptWrite('Import 1 place', () =>
    app.navigate('VisitEditor', { placeId: app.ids.fig }),
  );

  expect(app.getRouteNames()).toEqual(['Tabs', 'ListDetail', 'VisitEditor']);
});

it('the widget does not restart an editor that is saving', async () => {
  await app.navigate('VisitEditor', { placeId: app.ids.fig });

  await interruptWrite('Save visit', () =>
    app.navigate('VisitEditor', {
      placeId: app.ids.fig,
      isRestartRequested: true,
    }),
  );

  expect(app.getRouteNames()).toEqual(['Tabs', 'PlaceDetail']);
});

describe('a screen that is closed during its write', () => {
  it('does not replace the tabs with the imported list', async () => {
    await openListLink();

    await interruptWrite('Import 1 place', () => app.press('Cancel'));

    expect(app.getRouteNames()).toEqual(['Tabs']);
  });

  it('does not close the screen beneath it', async () => {
    await openStoredVisit(app);
    await app.press('Delete visit');

    await interruptWrite('Delete', () => app.press('Cancel'));

    expect(app.getRouteNames()).toEqual(['Tabs', 'PlaceDetail']);
  });
});

it('Discard closes the editor, not a list link that opened behind the prompt', async () => {
  await app.navigate('VisitEditor', { placeId: app.ids.fig });
  await app.paste('Note', 'Terrace');
  await app.press('Cancel');
  await screen.findByText('Discard your changes?');
  await openListLink();

  await app.press('Discard');

  expect(app.getRouteNames()).toEqual(['Tabs', 'ImportList']);
});

it('a new place closes its own editor, not one that a list link has covered', async () => {
  await app.navigate('VisitEditor', { placeId: app.ids.fig });
  await app.paste('Note', 'Terrace');
  await app.navigate('ListDetail', { listId: app.ids.list });
  await app.navigate('AddPlace');
  await app.navigate('PlaceEditor', { draft: OAK });

  await app.press('Save place');

  expect(app.getRouteNames()).toEqual(['Tabs', 'VisitEditor', 'ListDetail']);
});
