import {
  parseImportFixture,
  parseValidFile,
} from '../../../test/importFixtures';
import {
  getPlace,
  getRankedNames,
  seedPlace,
  seedRankedPlace,
  seedVisit,
  WICKER_PARK,
} from '../../../test/seed';
import {
  loadStoredData,
  openTestDiary,
  type TestDiary,
} from '../../../test/testDiary';
import type { Place } from '../../domain/place';
import {
  DEFAULT_IMPORT_CHOICES,
  type ImportChoices,
} from '../../domain/planImport';
import { getAllPlaces, getUnrankedPlaces } from '../selectors';
import { importPlaces } from './importPlaces';
import { createList } from './lists';
import { updatePlace } from './places';

const FIXTURE_PLACE_COUNTS = {
  'beli-rankings.csv': 3,
  'google-my-maps.kml': 2,
  'mapstr.csv': 2,
  'mapstr.geojson': 2,
  'organic-maps-backup.kmz': 2,
  'osmand-favorites.gpx': 2,
  'platemark-places.csv': 3,
  'spreadsheet-semicolon.csv': 4,
  'takeout-list-want-to-go.csv': 4,
  'takeout-saved-places-new.json': 4,
  'takeout-saved-places-old.json': 2,
};
const AT_WICKER_PARK = `${WICKER_PARK.lat},${WICKER_PARK.lng}`;
const PARIS = { lat: 48.86, lng: 2.35 };

let diary: TestDiary;

beforeEach(async () => {
  diary = await openTestDiary();
});

function importCsv(csv: string, choices: Partial<ImportChoices> = {}) {
  return importPlaces(diary, parseValidFile(csv).places, {
    ...DEFAULT_IMPORT_CHOICES,
    ...choices,
  });
}

function importFixture(fileName: string) {
  const { places } = parseImportFixture(fileName);
  return importPlaces(diary, places, DEFAULT_IMPORT_CHOICES);
}

function listPlaces(): readonly Place[] {
  return getAllPlaces(diary.store.getState());
}

async function moveAndRenameEveryPlace() {
  for (const { id } of listPlaces()) {
    await updatePlace(diary, id, { name: 'Renamed', location: PARIS });
  }
}

describe.each(Object.entries(FIXTURE_PLACE_COUNTS))(
  '%s',
  (fileName, placeCount) => {
    it('stores its places', async () => {
      await importFixture(fileName);

      expect((await loadStoredData(diary)).places.size).toBe(placeCount);
    });

    it('changes nothing the second time', async () => {
      await importFixture(fileName);

      expect(await importFixture(fileName)).toMatchObject({
        placeIds: [],
        visitCount: 0,
        listCount: 0,
        rankedCount: 0,
      });
    });
  },
);

describe('duplicates', () => {
  it("treats Mapstr's two files as the same places", async () => {
    await importFixture('mapstr.csv');
    await importFixture('mapstr.geojson');

    const matches = listPlaces().filter(({ name }) => name.startsWith('Pomme'));
    expect(matches.map(place => place.location !== null)).toEqual([true]);
  });

  it('merges rows of one name within 50 m', async () => {
    await importCsv('Name,Lat,Lng,Note\nFig,48,2,Soup\nFIG,48.0001,2,Cake');

    expect(listPlaces()).toMatchObject([{ name: 'Fig', note: 'Soup\nCake' }]);
  });

  it('keeps two branches when a saved place without a pin matches both', async () => {
    await importCsv('Name,City\nFig,Paris');

    await importCsv('Name,City,Lat,Lng\nFig,Paris,48,2\nFig,Paris,48.1,2');

    expect(listPlaces().map(place => place.location?.lat)).toEqual([48, 48.1]);
  });

  it('finds a moved and renamed place by its provider id', async () => {
    const csv = 'Name,Lat,Lng,URL\nFig,40,2,https://maps.google.com/?cid=42';
    await importCsv(csv);
    await moveAndRenameEveryPlace();

    await importCsv(csv);

    expect(listPlaces()).toMatchObject([{ name: 'Renamed', location: PARIS }]);
  });

  it('finds a Beli place that the user has pinned and renamed', async () => {
    await importFixture('beli-rankings.csv');
    await moveAndRenameEveryPlace();

    expect((await importFixture('beli-rankings.csv')).placeIds).toEqual([]);
  });

  it('matches our own export by the place id', async () => {
    const placeId = await seedPlace(diary, 'Fig', { location: WICKER_PARK });

    await importCsv(`Name,Lat,Lng,Platemark ID\nOld name,40,2,${placeId}`);

    expect(listPlaces()).toMatchObject([{ name: 'Fig' }]);
  });

  it('keeps the duplicates of our own export apart', async () => {
    const csv = `Name,Lat,Lng,Note,Source ID,Platemark ID
Fig,40,2,First,google:1,8d0c1b0e-6f6a-4b5e-9a51-0c1f6f1f0e01
Fig,40,2,Second,google:1,8d0c1b0e-6f6a-4b5e-9a51-0c1f6f1f0e02`;

    await importCsv(csv);
    await importCsv(csv);

    expect(listPlaces().map(place => place.note)).toEqual(['First', 'Second']);
  });

  it('gives a saved place the new visits and notes', async () => {
    const placeId = await seedPlace(diary, 'Fig', {
      location: WICKER_PARK,
      note: 'Mine',
    });
    await seedVisit(diary, placeId, { date: '2026-12-19T23:30:00-06:00' });

    await importCsv(
      `Name,Lat,Lng,Note,Visit dates\nFig,${AT_WICKER_PARK},Theirs,2026-12-19;2026-01-02`,
    );

    expect(getPlace(diary, placeId)).toMatchObject({
      note: 'Mine\n\nTheirs',
      visitCount: 2,
    });
  });
});

describe('imported details', () => {
  it('appends to the list of the same name', async () => {
    const savedId = await seedPlace(diary, 'Oak');
    await createList(diary, 'Date night', [savedId]);

    const { placeIds } = await importCsv('Name,List\nFig,DATE NIGHT');

    expect(diary.store.getState().lists).toMatchObject([
      { name: 'Date night', placeIds: [savedId, ...placeIds] },
    ]);
  });

  it("keeps a visit's day", async () => {
    await importCsv('Name,Visit date\nFig,2026-01-01');

    expect(listPlaces()[0]?.lastVisitDate).toMatch(/^2026-01-01T12:00:00/);
  });

  it('logs no visit for a future date, and leaves the place Want', async () => {
    await importCsv('Name,Visit date\nFig,2027-02-14');

    expect(listPlaces()).toMatchObject([{ visitCount: 0, status: 'want' }]);
  });

  it('keeps the address of a place that needs a pin in its note', async () => {
    await importCsv('Name,Address,Note\nFig,1 High St,Soup');

    expect(listPlaces()[0]?.note).toBe('Soup\n\n1 High St');
  });

  it("merges Beli's categories into an empty ranking", async () => {
    await importFixture('beli-rankings.csv');

    expect(getRankedNames(diary)).toEqual([
      'Marrowgate Diner',
      'Larkspindle Bakery',
      'Thistledown Canteen',
    ]);
  });

  it("queues Beli's places when something is ranked", async () => {
    await seedRankedPlace(diary, 'Oak');

    await importFixture('beli-rankings.csv');

    expect(getUnrankedPlaces(diary.store.getState())).toHaveLength(3);
  });

  it('resolves areas afterwards', async () => {
    await importCsv(`Name,City,Lat,Lng\nFig,Chicago,${AT_WICKER_PARK}`);
    await jest.advanceTimersByTimeAsync(0);

    expect(listPlaces()[0]?.areaName).toMatch(/, Chicago$/);
  });
});

describe("the user's choices", () => {
  it('leaves out an excluded place', async () => {
    await importCsv('Name\nFig\nOak', { excludedIndexes: new Set([0]) });

    expect(listPlaces()).toMatchObject([{ name: 'Oak' }]);
  });

  it("prefers a row's status to the file's, and the file's to the default", async () => {
    await importCsv('Name,Status\nFig,Been\nOak,Want\nElm,', {
      statusesByIndex: new Map([[0, 'want']]),
      defaultStatus: 'been',
    });

    expect(listPlaces().map(place => place.status)).toEqual([
      'want',
      'want',
      'been',
    ]);
  });

  it('does not apply the default status to a saved place', async () => {
    await importCsv('Name\nFig');

    await importCsv('Name,Note\nFig,Soup', { defaultStatus: 'been' });

    expect(listPlaces()).toMatchObject([{ note: 'Soup', status: 'want' }]);
  });
});

it('stores nothing when a write after the places fails', async () => {
  await diary.database.runExclusive(connection =>
    connection.execute(
      "CREATE TRIGGER reject_rank BEFORE INSERT ON ranking BEGIN SELECT RAISE(ABORT, 'disk is full'); END",
    ),
  );

  await expect(importFixture('beli-rankings.csv')).rejects.toThrow('is full');

  expect((await loadStoredData(diary)).places.size).toBe(0);
});

it('reports progress while it writes', async () => {
  const names = Array.from({ length: 600 }, (_, index) => `Place ${index}`);
  const { places } = parseValidFile(['Name', ...names].join('\n'));
  const fractions: number[] = [];

  await importPlaces(diary, places, DEFAULT_IMPORT_CHOICES, fraction =>
    fractions.push(fraction),
  );

  expect(fractions).toEqual([0.25, 0.5, 0.75]);
});
