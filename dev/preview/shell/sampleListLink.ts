import { Base64 } from 'js-base64';
import { deflate } from 'pako';

const PAYLOAD = {
  v: 1,
  name: 'Theo’s taco crawl',
  places: [
    { n: 'Tacos Centella', lat: 41.8579, lng: -87.6691, c: ['Mexican'], p: 1 },
    { n: 'La Trompeta', lat: 41.9172, lng: -87.6975, c: ['Mexican'], p: 2 },
    { n: 'Churro Eclipse', lat: 41.8562, lng: -87.6563, c: ['Dessert'], p: 1 },
  ],
};

const bytes = deflate(JSON.stringify(PAYLOAD));

/** A list link as a friend's copy of the app would send it. */
export const SAMPLE_LIST_LINK = `platemark://list?d=${Base64.fromUint8Array(bytes, true)}`;
