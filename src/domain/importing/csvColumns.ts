import { appendToGroup } from '../collections';
import { createTermLookup, toTermKey } from './vocabulary';

const HEADER_SYNONYMS = {
  name: `name, place, place name, restaurant, restaurant name, business, business name, venue, venue name, spot,
    nom, nom du restaurant, lieu, nombre, lugar, restaurante, nome, ristorante, naam, navn, namn, nazwa,
    название, 名前, 店名, 名称, 이름`,
  title: 'title, titel, titre, título, titolo, tytuł',
  latitude:
    'latitude, lat, breitengrad, breite, latitud, latitudine, широта, 緯度',
  longitude:
    'longitude, lng, lon, long, längengrad, länge, longitud, longitudine, долгота, 経度',
  coordinates:
    'coordinates, coords, gps, lat lng, lat long, lat/lng, lat/long, latlng, coordonnées, koordinaten, coordenadas, координаты',
  location: 'location, where',
  address:
    'address, street address, full address, street, adresse, dirección, indirizzo, endereço, adres, адрес, 住所',
  area: 'area, neighborhood, neighbourhood, district, quartier, stadtteil, barrio, район',
  city: 'city, town, ville, stadt, ort, ciudad, città, cidade, город',
  url: 'url, link, source url, google maps, google maps url, google maps link, maps link, map link, maps url, lien, enlace, ссылка',
  website: 'website, site web, webseite',
  note: `note, notes, note text, comment, comments, usercomment, user comment, description, review, remarks, memo,
    dish, dishes, dish name, commentaire, commentaires, remarque, notiz, notizen, kommentar, nota, notas, comentario, comentarios, commento,
    заметка, комментарий, メモ`,
  category:
    'category, type, kind, amenity, icon, catégorie, kategorie, typ, categoría, tipo, категория',
  cuisines:
    'cuisine, cuisines, cuisine type, food, food type, küche, cocina, cucina, cozinha, кухня',
  tags: 'tags, tag, labels, étiquettes, etiquetas',
  lists:
    'list, lists, collection, group, label name, liste, listes, lista, список',
  price:
    'price, price range, price level, cost, prix, preis, precio, prezzo, preço, цена',
  status: 'status, statut, estado, stato, статус',
  visited: 'visited, been, tried, visité, besucht, visitado',
  visitDates: `visit date, visit dates, date visited, dates visited, visited on, last visit, last visited, date of visit,
    date de visite, besucht am, fecha de visita, дата посещения`,
  savedDate: `date, added, date added, added on, saved, date saved, created, created at, created date, bookmarked date,
    datum, fecha, data, дата`,
  rank: 'rank, ranking, rang, classement',
  sourceRef: 'source id',
  platemarkId: 'platemark id',
};

export type Column = keyof typeof HEADER_SYNONYMS;

export interface Header {
  /** The term key of each cell. */
  keys: string[];
  /** The indexes of the cells that name each column. */
  columns: Map<Column, number[]>;
}

const MAX_HEADER_CELL_LENGTH = 60;

const findColumn = createTermLookup(HEADER_SYNONYMS);

/** Returns null unless `cells` name a column that can identify a place. */
export function parseHeader(cells: string[]): Header | null {
  // A unit or remark in parentheses, as in "Price ($)", is not part of the name.
  const keys = cells.map(cell =>
    toTermKey(cell.slice(0, MAX_HEADER_CELL_LENGTH).replace(/\(.*\)/, '')),
  );
  const columns = new Map<Column, number[]>();
  keys.forEach((key, index) => {
    const column = findColumn(key);
    if (column) {
      appendToGroup(columns, column, index);
    }
  });
  const canIdentifyPlace =
    (['name', 'title', 'url', 'coordinates'] as const).some(column =>
      columns.has(column),
    ) ||
    (columns.has('latitude') && columns.has('longitude'));
  return canIdentifyPlace ? { keys, columns } : null;
}
