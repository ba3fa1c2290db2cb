import {
  getButton,
  openSettings,
  pickOption,
  pressButtons,
} from '../../support/steps';
import type { Scenes } from '../scene';
import { LONG_NAME, waitForText } from '../steps';

const SPREADSHEET = [
  'Name,Latitude,Longitude,Cuisine,Status,List,Visit date',
  'Tacos Centella,41.91,-87.67,Mexican,been,Cheap eats,2026-05-09',
  `${LONG_NAME},41.92,-87.68,Italian,,,`,
  'Miso Midnight,41.93,-87.69,Ramen,want,Cheap eats,',
  'Salt Parallel,41.94,-87.70,Seafood,,,someday',
  'Pierogi Comet,,,Polish,,,',
  'Quiet Kettle,41.95,-87.71,Coffee,been,,2026-03-01',
  ',,,Thai,,,',
].join('\n');

const createCsvFile = (text: string) => ({
  name: 'places.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

export const importPlacesScenes: Scenes = {
  async 'a spreadsheet'({ phone, page, recordState }) {
    const chooseButton = getButton(page, 'Choose file');
    await phone.launch({
      diary: {
        places: [
          { name: 'Quiet Kettle', location: { lat: 41.95, lng: -87.71 } },
        ],
      },
    });
    await openSettings(page);
    await pressButtons(page, /^Import places/);
    await recordState('sources');
    await pressButtons(page, /^Google Maps/);
    await recordState('directions');
    await phone.chooseFiles(chooseButton, createCsvFile('one,two\n1,2'));
    await waitForText(page, 'Couldn’t import this file');
    await recordState('error');
    await pressButtons(page, 'OK');
    await phone.chooseFiles(chooseButton, createCsvFile(SPREADSHEET));
    await waitForText(page, '6 places found');
    await recordState('preview');
    await pickOption(page, /^Already saved/);
    await recordState('preview-saved');
    await pickOption(page, /^Skipped/);
    await recordState('preview-skipped');
    await phone.updateDevice({ readMode: 'stall' });
    await pressButtons(page, /^Import \d/);
    await waitForText(page, 'Importing your places…');
    await recordState('progress');
    await phone.updateDevice({ readMode: 'succeed' });
    await waitForText(page, '5 places added');
    await recordState('summary');
    await pressButtons(page, 'Import another file');
    await phone.chooseFiles(
      getButton(page, 'I already have a file'),
      createCsvFile(SPREADSHEET),
    );
    await waitForText(page, 'You already have everything in this file');
    await recordState('nothing-new');
  },
};
