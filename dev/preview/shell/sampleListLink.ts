import { encodeListLink } from '../../../src/domain/encodeListLink';

/** A list link as a friend's copy of the app would send it. */
export const SAMPLE_LIST_LINK = encodeListLink('Theo’s taco crawl', [
  {
    name: 'Tacos Centella',
    location: { lat: 41.8579, lng: -87.6691 },
    cuisines: ['Mexican'],
    price: 1,
  },
  {
    name: 'La Trompeta',
    location: { lat: 41.9172, lng: -87.6975 },
    cuisines: ['Mexican'],
    price: 2,
  },
  {
    name: 'Churro Eclipse',
    location: { lat: 41.8562, lng: -87.6563 },
    cuisines: ['Dessert'],
    price: 1,
  },
]).url;
