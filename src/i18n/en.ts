import { addPlace } from './en/addPlace';
import { backup } from './en/backup';
import { common } from './en/common';
import { currencies } from './en/currencies';
import { decide } from './en/decide';
import { diary } from './en/diary';
import { duplicates } from './en/duplicates';
import { importList } from './en/importList';
import { importPlaces } from './en/importPlaces';
import { inbox } from './en/inbox';
import { lists } from './en/lists';
import { map } from './en/map';
import { mediaViewer } from './en/mediaViewer';
import { onboarding } from './en/onboarding';
import { paywall } from './en/paywall';
import { people } from './en/people';
import { pin } from './en/pin';
import { placeDetail } from './en/placeDetail';
import { placeEditor } from './en/placeEditor';
import { placePicker } from './en/placePicker';
import { pro } from './en/pro';
import { ranking } from './en/ranking';
import { recap } from './en/recap';
import { recovery } from './en/recovery';
import { settings } from './en/settings';
import { stats } from './en/stats';
import { visitEditor } from './en/visitEditor';

export const en = {
  addPlace,
  backup,
  common,
  currencies,
  decide,
  diary,
  duplicates,
  importList,
  importPlaces,
  inbox,
  lists,
  map,
  mediaViewer,
  onboarding,
  paywall,
  people,
  pin,
  placeDetail,
  placeEditor,
  placePicker,
  pro,
  ranking,
  recap,
  recovery,
  settings,
  stats,
  visitEditor,
} as const;
