import type { Coordinates } from '../../src/domain/geo';

/** The words from which the names, dishes and notes of one language are composed. */
export interface Language {
  firstWords: string[];
  secondWords: string[];
  dishes: string[];
  sentences: string[];
}

export interface City {
  name: string;
  center: Coordinates;
  currency: string;
  utcOffset: string;
  areas: string[];
  language: Language;
}

const splitList = (text: string) => text.split(/\s*\|\s*/);

const ENGLISH: Language = {
  firstWords: splitList(`Amber|Birch|Copper|Dusty|Ember|Fig|Golden|Harbor|Iron|
    Juniper|Kelp|Little|Marrow|North|Olive|Pepper|Quiet|Rye|Salt|Thistle|Union|
    Velvet|Wild|Yellow|Joe’s|Nonna's|Blue|Crooked|Hidden|Lucky|Smoke|Twin`),
  secondWords: splitList(`Anchor|Barrel|Canteen|Diner|Elm|Fork|Grill|Hearth|Inn|
    Jar|Kettle|Ladle|Mill|Noodle|Oven|Pantry|Quince|Room|Spoon|Table|Urchin|
    Vine|Whisk|Yard|Bakehouse|Counter|Fox|Lantern|Market|Parlor|Social|Tavern`),
  dishes: splitList(`Smash burger|Ravioli|Fried chicken|Oysters|Caesar salad|
    Pad thai|Birria tacos|Tiramisu|Flat white|Negroni|Short rib|Mapo tofu`),
  sentences: splitList(`Ask for the table by the window.|
    The queue was long, but it moved quickly and they brought out bread.|
    Too loud to talk after eight, so go early.|
    We shared everything and still couldn’t finish the second course.|
    Recommended by a colleague who grew up around the corner.|Cash only.|
    The chef’s special changes every week; this time it was smoked trout.|
    Better than last time, although the portions have shrunk.|
    Book a month ahead for weekends.|Birthday dinner 🎂|
    The patio has heaters and allows dogs.|Skip dessert and walk to the lake.`),
};

const FRENCH: Language = {
  firstWords: splitList(`Chez|Café|Crêperie|Bistrot|Brasserie|Comptoir|Cave|
    Pâtisserie|Auberge|Épicerie|Maison|Bouillon`),
  secondWords: splitList(`Hélène|des Rêves|du Marché|Noël|l’Étoile|Gaspard|
    Cœur de Blé|Mirabelle|Saint-Éloi|Zoé|du Héron|Françoise`),
  dishes: splitList('Crème brûlée|Bœuf bourguignon|Pâté en croûte|Œuf mayo'),
  sentences: splitList(`Réserver à l’avance, même en semaine.|
    Le menu du midi est à 19 € et le service très aimable.|
    Fermé en août.|La carte des vins mérite le détour.`),
};

const RUSSIAN: Language = {
  firstWords: splitList('Кафе|Чайная|Пекарня|Бар|Трактир|Столовая|Дом|Буфет'),
  secondWords: splitList('Ёлка|Север|Маяк|Берёза|Огонёк|Волна|Сорока|Уголь'),
  dishes: splitList('Борщ|Пельмени|Сырники|Хачапури'),
  sentences: splitList(`Лучше бронировать столик заранее.|
    Очень уютно, но вечером шумно и долго несут заказ.|
    Обязательно попробовать медовик.`),
};

const JAPANESE: Language = {
  firstWords: splitList('麺処|鮨|喫茶|居酒屋|焼鳥|食堂|カフェ|そば処'),
  secondWords: splitList('こもれび|月光|さくら|ひなた|青葉|ツバメ|山吹|みなと'),
  dishes: splitList('醤油ラーメン|天ぷら|親子丼|抹茶パフェ'),
  sentences: splitList(`入口の券売機で食券を買う。|
    カウンターのみで、昼は三十分ほど並んだ。|季節の限定メニューがおすすめ。`),
};

export const HOME_CITY: City = {
  name: 'Chicago',
  center: { lat: 41.9, lng: -87.68 },
  currency: 'USD',
  utcOffset: '-06:00',
  areas: splitList(`West Town|Pilsen|Logan Square|Lincoln Park|Wicker Park|
    Bridgeport|Uptown|Hyde Park|River North|Avondale|Chinatown|West Loop`),
  language: ENGLISH,
};

export const OTHER_CITIES: City[] = [
  {
    name: 'New York',
    center: { lat: 40.73, lng: -73.97 },
    currency: 'USD',
    utcOffset: '-05:00',
    areas: splitList('Astoria|Harlem|Greenpoint|East Village|Chelsea'),
    language: ENGLISH,
  },
  {
    name: 'London',
    center: { lat: 51.51, lng: -0.11 },
    currency: 'GBP',
    utcOffset: '+00:00',
    areas: splitList('Soho|Hackney|Brixton|Islington|Peckham'),
    language: ENGLISH,
  },
  {
    name: 'Paris',
    center: { lat: 48.86, lng: 2.35 },
    currency: 'EUR',
    utcOffset: '+01:00',
    areas: splitList('Belleville|Ménilmontant|Opéra|Bastille'),
    language: FRENCH,
  },
  {
    name: 'Moscow',
    center: { lat: 55.75, lng: 37.62 },
    currency: 'RUB',
    utcOffset: '+03:00',
    areas: splitList('Arbat|Khamovniki|Tverskoy'),
    language: RUSSIAN,
  },
  {
    name: 'Tokyo',
    center: { lat: 35.68, lng: 139.74 },
    currency: 'JPY',
    utcOffset: '+09:00',
    areas: splitList('Shibuya|Asakusa|Kōenji|Ebisu'),
    language: JAPANESE,
  },
];

export const PERSON_NAMES = splitList(`Maya|Theo|Priya|Jonas|Inés|Ольга|陽菜|
  Sam|Noor|Léa|Kwame|Mei`);

export const LIST_NAMES = splitList(`Date night|With visitors|Slow mornings|
  Late and cheap|Terraces|Near work`);
