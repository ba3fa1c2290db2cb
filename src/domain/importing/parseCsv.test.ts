import { parseValidFile } from '../../../test/importFixtures';

const CLEAN_CSV =
  'Name,Latitude,Longitude,Note\nFig,48.5,-2.25,"Good, cheap"\nOak,,,\n';
const GOOGLE_URL =
  'https://www.google.com/maps/place/Fig/data=!4m2!3m1!1s0x0:0x2a';

describe("a spreadsheet's CSV", () => {
  it.each([
    [
      'semicolons and decimal commas',
      'Name;Latitude;Longitude;Note\nFig;48,5;-2,25;Good, cheap\nOak;;;',
    ],
    [
      'tabs',
      'Name\tLatitude\tLongitude\tNote\nFig\t48.5\t-2.25\tGood, cheap\nOak',
    ],
    ['a BOM', `\ufeff${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['a title row', `Restaurant\n\n${CLEAN_CSV}`],
    ['a sep= row', `sep=,\n${CLEAN_CSV}`],
    ['a Markdown fence', `\`\`\`csv\n${CLEAN_CSV}\`\`\`\n`],
    [
      'a Markdown table',
      '| Name | Lat | Lng | Note |\n| --- | ---: | :-: | --- |\n| Fig | 48.5 | -2.25 | Good, cheap |\n| Oak | | | |',
    ],
    ['a User Comment column', CLEAN_CSV.replace('Note', 'User Comment')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,\n\n')],
    [
      'headers in another case and order',
      ' NOTES ,lng,LAT,place_name\n"Good, cheap",-2.25,48.5,Fig\n,,,Oak',
    ],
    [
      'one coordinates column',
      'Name,Coordinates,Note\nFig,"48.5, -2.25","Good, cheap"\nOak,,',
    ],
    [
      'an exponent and fullwidth digits',
      'Name,Lat,Lon,Note\nFig,４８.５,-2.25E+00,"Good, cheap"\nOak,,,',
    ],
    [
      'degrees and minutes',
      `Name,Lat,Lon,Note\nFig,48°30'N,2°15'W,"Good, cheap"\nOak,,,`,
    ],
  ])("gives the clean file's result with %s", (_description, csv) => {
    expect(parseValidFile(csv)).toEqual(parseValidFile(CLEAN_CSV));
  });

  it.each(['0,0', '91,10', '10,181', '48.5,', 'n/a,n/a'])(
    'leaves a place at %s without a location',
    cells => {
      expect(parseValidFile(`Name,Lat,Lng\nFig,${cells}`).places).toMatchObject(
        [{ name: 'Fig', location: null }],
      );
    },
  );

  it('removes the formula guard of our own export after a space', () => {
    expect(
      parseValidFile("Name, Note, Platemark ID\nFig, '=best, 1").places,
    ).toMatchObject([{ note: '=best' }]);
  });

  it('shortens a long name without splitting a character', () => {
    expect(parseValidFile(`Name\n${'a'.repeat(79)}🇫🇷`).places[0]?.name).toBe(
      'a'.repeat(79),
    );
  });

  it('loses nothing of a long note', () => {
    const note = 'a'.repeat(2500);

    expect(parseValidFile(`Name,Note\nFig,${note}`).places[0]?.note).toBe(note);
  });

  it('maps categories and cuisines to the built-in spellings', () => {
    const csv =
      'name,amenity,cuisine\nFig,pub,coffee_shop;ITALIAN;sri_lankan;coffee';

    expect(parseValidFile(csv).places).toMatchObject([
      { category: 'bar', cuisines: ['Coffee', 'Italian', 'Sri lankan'] },
    ]);
  });

  it('reads price and status', () => {
    expect(
      parseValidFile('Name,Price ($),Visited?\nFig,$$,yes\nOak,4,no\nElm,35,')
        .places,
    ).toMatchObject([
      { price: 2, status: 'been' },
      { price: 4, status: 'want' },
      { price: null, status: null },
    ]);
  });

  it('keeps only a web or geo link as the source link', () => {
    expect(
      parseValidFile(
        'Name,Note,URL\nFig,,https://fig.example\nOak,,file:///oak',
      ).places,
    ).toMatchObject([
      { sourceUrl: 'https://fig.example' },
      { sourceUrl: null },
    ]);
  });

  it('settles the order of day and month by the rest of the column', () => {
    expect(
      parseValidFile('Name,Visit date\nFig,01/02/2024\nOak,25/02/2024')
        .places[0]?.visitDates,
    ).toEqual(['2024-02-01']);
  });

  it('reports an ambiguous date and keeps its place', () => {
    expect(parseValidFile('Name,Visit date\nFig,01/02/2024')).toMatchObject({
      places: [{ name: 'Fig', visitDates: [] }],
      skippedDates: [
        {
          fileName: 'places.csv',
          rowNumber: 2,
          reason: 'ambiguousDate',
          value: '01/02/2024',
        },
      ],
    });
  });

  it('skips a row that has more cells than the header', () => {
    expect(
      parseValidFile('Name,Lat,Lng\nFig,48,5,2,25\nOak,,').skippedRows,
    ).toMatchObject([{ rowNumber: 2, reason: 'tooManyCells', name: 'Fig' }]);
  });

  it('joins the rows of one place', () => {
    const csv =
      'Name,City,Visit date,Note\nFig,York,2024-02-01,Soup\nFIG,york,2024-01-01,Pie';

    expect(parseValidFile(csv).places).toMatchObject([
      {
        name: 'Fig',
        visitDates: ['2024-01-01', '2024-02-01'],
        note: 'Soup\nPie',
      },
    ]);
  });

  it('joins rows with the same name and location', () => {
    expect(
      parseValidFile(
        'Name,Lat,Lng,List\nFig,53.9,-1.1,Lunch\nFig,53.9,-1.1,Dinner',
      ).places,
    ).toMatchObject([{ listNames: ['Lunch', 'Dinner'] }]);
  });

  it('keeps the branches in one city apart', () => {
    expect(
      parseValidFile(
        'Name,City,Lat,Lng\nFig,York,53.9,-1.1\nFig,York,53.8,-1.1',
      ).places,
    ).toHaveLength(2);
  });

  it('gives a place with only a name a sourceRef', () => {
    expect(parseValidFile('Name\nFig').places[0]?.sourceRef).toBe('name:fig|');
  });
});

describe("a Takeout list's CSV", () => {
  it.each(['Titel,Notiz,URL', 'Τίτλος,Σημείωση,URL', 'タイトル,メモ,URL'])(
    'reads the header %s below a description',
    header => {
      expect(
        parseValidFile(
          `Our favourites\n\n${header}\nFig Tree,Soup,${GOOGLE_URL}`,
        ),
      ).toMatchObject({
        format: 'takeout-csv',
        places: [{ name: 'Fig Tree', note: 'Soup', sourceRef: 'google:42' }],
      });
    },
  );

  it('takes the list and the status from the file name', () => {
    expect(
      parseValidFile(`Title,Note,URL\nFig,,${GOOGLE_URL}`, 'Want to go (1).csv')
        .places,
    ).toMatchObject([{ listNames: ['Want to go'], status: 'want' }]);
  });
});

describe("Mapstr's CSV", () => {
  const HEADER = 'date,name,address,icon,userComment,rating,tags,photos';

  it('turns tags into cuisines, lists and a status', () => {
    expect(
      parseValidFile(`${HEADER}\n,Fig,1 Rue,bar,,,🍕 pizza#To try,`).places,
    ).toMatchObject([
      {
        category: 'bar',
        cuisines: ['Pizza'],
        listNames: ['To try'],
        status: 'want',
      },
    ]);
  });

  it('reads a numeric date month first', () => {
    expect(
      parseValidFile(`${HEADER}\n1/2/24 9:05,Fig,1 Rue,,,,,`).places[0]
        ?.savedAt,
    ).toMatch(/^2024-01-02/);
  });
});

describe('a last row labelled "Total"', () => {
  it.each([
    ['no coordinates', 'Total,,'],
    ['summed coordinates', 'TOTAL:,30,3'],
  ])('is skipped when it has %s', (_, lastRow) => {
    const file = parseValidFile(`Name,Lat,Lng\nFig,10,1\nOak,20,2\n${lastRow}`);

    expect(file.skippedRows).toMatchObject([
      { rowNumber: 4, reason: 'totalRow' },
    ]);
  });

  it('is a place when it has coordinates of its own', () => {
    const file = parseValidFile('Name,Lat,Lng\nFig,10,1\nTotal,11,1');

    expect(file.places[1]?.name).toBe('Total');
  });
});

it("keeps a place of Beli's rankings Been when its rank is blank", () => {
  const file = parseValidFile('Rank,Restaurant Name,Created Date\n,Fig,');

  expect(file.places[0]?.status).toBe('been');
});
