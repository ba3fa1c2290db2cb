import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faRankingStar } from '@fortawesome/free-solid-svg-icons/faRankingStar';
import { faTable } from '@fortawesome/free-solid-svg-icons/faTable';
import { faTags } from '@fortawesome/free-solid-svg-icons/faTags';

/** A source only selects the directions: the file's content decides how it is read. */
export const IMPORT_SOURCES = [
  { id: 'google', icon: faLocationDot, tone: 'primary' },
  { id: 'beli', icon: faRankingStar, tone: 'pro' },
  { id: 'mapstr', icon: faTags, tone: 'want' },
  { id: 'spreadsheet', icon: faTable, tone: 'been' },
  { id: 'other', icon: faLayerGroup, tone: 'neutral' },
] as const;

export type ImportSource = (typeof IMPORT_SOURCES)[number];
