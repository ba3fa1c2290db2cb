import { encodeListLink } from '../../../src/domain/encodeListLink';
import { pressButtons } from '../../support/steps';
import { LONG_LIST_NAME, LONG_NAME_DIARY } from '../longNameDiary';
import type { Scenes } from '../scene';
import { LONG_NAME, waitForText } from '../steps';

const SAVED_PLACE = {
  name: 'Forno Civetta',
  location: { lat: 38.7139, lng: -9.1334 },
  cuisines: ['Pizza'],
  price: 2 as const,
};

function createLink(listName: string, placeName: string): string {
  return encodeListLink(listName, [
    { ...SAVED_PLACE, name: placeName, cuisines: ['Seafood'], price: 3 },
    SAVED_PLACE,
    { ...SAVED_PLACE, name: 'Miso Midnight', cuisines: ['Ramen'], price: null },
  ]).url;
}

export const importListScenes: Scenes = {
  async 'a link from a friend'({ phone, page, recordState }) {
    const link = createLink('Lisbon weekend', 'Salt Parallel');
    await phone.install({ diary: { places: [SAVED_PLACE] } });
    await phone.openLink(link);
    await waitForText(page, 'Lisbon weekend');
    await recordState('preview');
    await pressButtons(page, /^Import 2 places/);
    await waitForText(page, 'Share as link');
    await recordState('imported');
    await phone.openLink(link);
    await waitForText(page, 'You already have this list');
    await recordState('already-imported');
  },

  async 'long names and a truncated link'({ phone, page, recordState }) {
    const link = createLink(LONG_LIST_NAME, LONG_NAME);
    await phone.install({ diary: LONG_NAME_DIARY });
    await phone.openLink(link);
    await waitForText(page, 'Miso Midnight');
    await recordState('long-names');
    await pressButtons(page, 'Cancel');
    await phone.openLink(link.slice(0, 60));
    await waitForText(page, 'This list link can’t be read.');
    await recordState('unreadable');
  },
};
