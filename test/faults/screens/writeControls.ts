import fs from 'node:fs';
import { screen } from '@testing-library/react-native';
import { encodeListLink } from '../../../src/domain/encodeListLink';
import { createPlaceDraft } from '../../../src/domain/place';
import { VERSION_1_ARCHIVE_PATH } from '../../backupDiary';
import { seedPlace, WICKER_PARK } from '../../seed';
import { stubPickedDocument } from '../../stubPickedDocument';
import type { AppDriver } from './appDriver';

export interface WriteControl {
  name: string;
  /** Leads from the Map to the state in which one tap on the control writes. */
  open: (app: AppDriver) => Promise<void>;
  label: string | RegExp;
  /** Defaults to `button`. */
  role?: 'radio' | 'checkbox';
  /** Defaults to the message that nothing was saved. Null if the screen's own tests fail its write. */
  failureMessage?: string | RegExp | null;
}

const OAK = { name: 'Oak', location: WICKER_PARK };

async function openPlaceMenu(app: AppDriver, ...labels: (string | RegExp)[]) {
  await app.navigate('PlaceDetail', { placeId: app.ids.fig });
  await app.press('More', ...labels);
}

async function openList(app: AppDriver, ...labels: string[]) {
  await app.navigate('ListDetail', { listId: app.ids.list });
  await app.press(...labels);
}

async function openPersonMenu(app: AppDriver, label: string | RegExp) {
  await app.navigate('People');
  await app.press(/Maya/, label);
}

export async function openPinScreen(app: AppDriver) {
  const placeId = await app.seed(diary =>
    seedPlace(diary, 'Oak', { locationHint: WICKER_PARK }),
  );
  await app.navigate('Pin', { placeId });
}

export const WRITE_CONTROLS: WriteControl[] = [
  {
    name: 'Saving a new place',
    open: app => app.navigate('PlaceEditor', { draft: OAK }),
    label: 'Save place',
    failureMessage: null,
  },
  {
    name: 'Saving an edited place',
    async open(app) {
      await app.navigate('PlaceEditor', { placeId: app.ids.fig });
      await app.paste('Name', 'Oak');
    },
    label: 'Save place',
  },
  {
    name: 'Merging a duplicate',
    async open(app) {
      await app.seed(diary => seedPlace(diary, OAK.name, OAK));
      await app.navigate('PlaceEditor', { draft: OAK });
      await app.press('Save place');
    },
    label: 'Merge',
  },
  {
    name: 'Confirming a pin',
    open: openPinScreen,
    label: 'Confirm pin',
  },
  {
    name: 'Marking a place as Been',
    open: app => app.navigate('PlaceDetail', { placeId: app.ids.wantPlace }),
    label: 'Mark as Been',
  },
  {
    name: 'Moving a place to Want',
    open: app => openPlaceMenu(app, 'Move to Want'),
    label: 'Move to Want',
  },
  {
    name: 'Choosing an avatar',
    open: app => openPlaceMenu(app, 'Change avatar'),
    label: '🍕',
    role: 'radio',
  },
  {
    name: 'Deleting a place',
    open: app => openPlaceMenu(app, 'Delete place'),
    label: 'Delete',
    failureMessage: null,
  },
  {
    name: 'Answering the last ranking question',
    open: app => app.navigate('Ranking', { placeIds: [app.ids.kumo] }),
    label: 'Too close to call',
    failureMessage: null,
  },
  {
    name: 'Saving a new visit',
    open: app => app.navigate('VisitEditor', { placeId: app.ids.fig }),
    label: 'Save visit',
    failureMessage: null,
  },
  {
    name: 'Deleting a visit',
    async open(app) {
      await app.navigate('VisitEditor', { visitId: app.ids.visit });
      await app.press('Delete visit');
    },
    label: 'Delete',
    failureMessage: /^Couldn’t delete the visit/,
  },
  {
    name: 'Renaming a list',
    open: app => openList(app, 'More', 'Rename list'),
    label: 'Save',
  },
  {
    name: 'Adding places to a list',
    async open(app) {
      await openList(app, 'Add places');
      await app.user.press(screen.getByRole('checkbox'));
    },
    label: 'Add 1 place',
  },
  {
    name: 'Ticking a list for a place',
    async open(app) {
      await app.navigate('PlaceDetail', { placeId: app.ids.wantPlace });
      await app.press('Add to list');
    },
    label: /^Dates/,
    role: 'checkbox',
  },
  {
    name: 'Deleting a list',
    open: app => openList(app, 'More', 'Delete list'),
    label: 'Delete',
  },
  {
    name: 'Importing a list',
    open: app =>
      app.navigate('ImportList', {
        text: encodeListLink('Trip', [createPlaceDraft(OAK)]).url,
      }),
    label: 'Import 1 place',
  },
  {
    name: 'Importing a file',
    async open(app) {
      await stubPickedDocument(app.diary, 'places.csv', 'Name\nOak');
      await app.navigate('ImportPlaces');
      await app.press(/^A spreadsheet/, 'Choose file');
    },
    label: 'Import 1 place',
    failureMessage: null,
  },
  {
    name: 'Renaming a person',
    open: app => openPersonMenu(app, 'Rename'),
    label: 'Save',
  },
  {
    name: 'Merging people',
    async open(app) {
      await openPersonMenu(app, /^Merge with/);
      await app.user.press(screen.getByRole('radio', { name: 'Theo' }));
    },
    label: 'Merge',
  },
  {
    name: 'Deleting a person',
    open: app => openPersonMenu(app, 'Delete'),
    label: 'Delete',
  },
  {
    name: 'Choosing a theme',
    open: app => app.navigate('Appearance'),
    label: /^Basil theme/,
    role: 'radio',
  },
  {
    name: 'Restoring a backup',
    async open(app) {
      const bytes = fs.readFileSync(VERSION_1_ARCHIVE_PATH);
      await stubPickedDocument(app.diary, 'backup.zip', bytes);
      await app.navigate('Backup');
      await app.press(/^Choose a backup file/);
    },
    label: 'Replace diary',
    failureMessage: null,
  },
  {
    name: 'Deleting all data',
    async open(app) {
      await app.navigate('Settings');
      await app.press('Delete all data');
      await app.paste('Type DELETE to confirm', 'DELETE');
    },
    label: 'Delete everything',
    failureMessage: /^Couldn’t delete your data/,
  },
  {
    name: 'Buying Pro',
    async open(app) {
      await app.seed(({ store }) => store.setState({ entitlement: null }));
      await app.navigate('Paywall');
    },
    label: /^Subscribe for/,
    // A paid purchase applies even if it cannot be cached.
    failureMessage: 'Welcome to Pro',
  },
];
