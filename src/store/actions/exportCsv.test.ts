import fs from 'node:fs';
import Papa from 'papaparse';
import { requireValue } from '../../../dev/requireValue';
import { openFullDiary } from '../../../test/backupDiary';
import { seedPlace, seedVisit } from '../../../test/seed';
import { openTestDiary, type TestDiary } from '../../../test/testDiary';
import { PLACES_CSV_HEADER } from '../../domain/csvCells';
import { parseImportFile } from '../../domain/parseImportFile';
import { getAllPlaces } from '../selectors';
import { exportCsv, type CsvSubject } from './exportCsv';
import { createList } from './lists';

let diary: TestDiary;

beforeEach(async () => {
  diary = await openFullDiary();
});

async function exportText(subject: CsvSubject): Promise<string> {
  return fs.readFileSync((await exportCsv(diary, subject)).path, 'utf8');
}

async function exportRows(subject: CsvSubject) {
  return Papa.parse<Record<string, string>>(await exportText(subject), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

it('rejects without Pro', async () => {
  await expect(exportCsv(await openTestDiary(), 'places')).rejects.toThrow(
    'requires Pro',
  );
});

describe('places', () => {
  it('starts with a byte order mark and the header, ended by CRLF', async () => {
    const [firstLine] = (await exportText('places')).split('\r\n');

    expect(firstLine).toBe(`\ufeff${PLACES_CSV_HEADER.join(',')}`);
  });

  it('lists the ranked places first', async () => {
    expect(await exportRows('places')).toMatchObject([
      { Name: 'Кафе Ёлка', Rank: '1' },
      { Name: 'Fig & Tinder', Rank: '2' },
      { Status: 'Want', Rank: '', Score: '' },
    ]);
  });

  it('guards a name that is a formula', async () => {
    expect(await exportText('places')).toContain("\r\n'=1+1,");
  });

  it('writes a negative coordinate as a number', async () => {
    expect(await exportText('places')).toContain(',41.9088,-87.6796,');
  });

  it('quotes a cell that has a semicolon', async () => {
    expect(await exportText('places')).toContain(',"Italian; Pizza",');
  });

  it('is read back by the importer as the same places', async () => {
    await seedPlace(diary, "'+39, “Trattoria”", {
      location: { lat: -0.000001, lng: 179.12345678901234 },
      cuisines: ['@home', 'Tex/Mex'],
      note: '- one\n- two',
    });
    const { name, path } = await exportCsv(diary, 'places');

    const parsed = requireValue(parseImportFile(name, fs.readFileSync(path)));

    const expected = getAllPlaces(diary.store.getState()).map(
      place =>
        expect.objectContaining({
          platemarkId: place.id,
          name: place.name,
          location: place.location,
          category: place.category,
          cuisines: place.cuisines,
          price: place.price,
          status: place.status,
          areaName: place.areaName,
          sourceUrl: place.sourceUrl,
          note: place.note || null,
          savedAt: place.createdAt,
        }) as unknown,
    );
    expect(parsed.places).toHaveLength(4);
    expect(parsed.places).toEqual(expect.arrayContaining(expected));
  });

  it('is read back with a cuisine and a list name that contain the separator', async () => {
    const cuisines = ['Wine; cheese', 'Thai'];
    const placeId = await seedPlace(diary, 'Oak', { cuisines });
    await createList(diary, 'Lunch; quick', [placeId]);
    const { name, path } = await exportCsv(diary, 'places');

    const parsed = requireValue(parseImportFile(name, fs.readFileSync(path)));

    expect(parsed.places.find(place => place.name === 'Oak')).toMatchObject({
      cuisines,
      listNames: ['Lunch; quick'],
    });
  });
});

describe('visits', () => {
  it('writes a visit in its own local time', async () => {
    const [row] = await exportRows('visits');

    expect(row).toMatchObject({
      Date: '2026-12-31',
      Time: '23:30',
      'Time zone': 'UTC-06:00',
      Place: 'Fig & Tinder',
      Dishes: 'Crème brûlée; Ravioli',
      'Order again': 'Crème brûlée',
      Companions: 'Theo; Inés',
      Spent: '86.50',
      Currency: 'USD',
      Photos: '1',
      Videos: '1',
    });
  });

  it('leaves a missing amount blank', async () => {
    const [, row] = await exportRows('visits');

    expect(row).toMatchObject({ Spent: '', Currency: '' });
  });

  it('guards a note that is a formula', async () => {
    await seedVisit(diary, await seedPlace(diary, 'Oldest'), {
      date: '2020-01-01T12:00:00+00:00',
      note: '@SUM(A1)',
    });

    expect((await exportRows('visits')).at(-1)?.Note).toBe("'@SUM(A1)");
  });
});
