import { MAX_PLACE_NAME_LENGTH } from '../place';
import { toSingleLine } from '../shortenText';
import { toMatchKey } from '../text';
import { isDecimalPair, parseCoordinateText } from './coordinateText';

/** What map apps call a point that has no name. */
const PLACEHOLDER_KEYS = new Set(
  [
    'Dropped pin',
    'Marked Location',
    'My Location',
    'Current Location',
    'Shared location',
    'Location',
    'Unknown Place',
    'Map Point',
    'Gesetzte Markierung',
    'Markierter Standort',
    'Markierter Ort',
    'Stecknadel',
    'Mein Standort',
    'Standort',
    'Repère placé',
    'Repère',
    'Lieu marqué',
    'Ma position',
    'Position',
    'Marcador colocado',
    'Marcador',
    'Ubicación marcada',
    'Mi ubicación',
    'Ubicación',
    'Segnaposto inserito',
    'Segnaposto',
    'Posizione contrassegnata',
    'Posizione',
    'Alfinete inserido',
    'Local marcado',
    'Geplaatste speld',
    'Gemarkeerde locatie',
    'Upuszczona pinezka',
    'Точка на карте',
    'Отмеченная геопозиция',
    'Метка',
    'Местоположение',
    'ドロップされたピン',
    '指定した地点',
    'マークした場所',
    '已放置的图钉',
    '标记的位置',
    '고정된 핀',
  ].map(toMatchKey),
);

/** Returns null when `text` is blank, a map app's placeholder or a coordinate pair. */
export function toPlaceName(text: string | null | undefined): string | null {
  const name = toSingleLine(text, MAX_PLACE_NAME_LENGTH);
  const isName =
    name !== null &&
    !PLACEHOLDER_KEYS.has(toMatchKey(name)) &&
    !isDecimalPair(name) &&
    !parseCoordinateText(name);
  return isName ? name : null;
}
