import avocado from '@lobehub/fluent-emoji-3d/assets/1f951.webp';
import beer from '@lobehub/fluent-emoji-3d/assets/1f37a.webp';
import bento from '@lobehub/fluent-emoji-3d/assets/1f371.webp';
import blueberries from '@lobehub/fluent-emoji-3d/assets/1fad0.webp';
import burger from '@lobehub/fluent-emoji-3d/assets/1f354.webp';
import burrito from '@lobehub/fluent-emoji-3d/assets/1f32f.webp';
import cake from '@lobehub/fluent-emoji-3d/assets/1f370.webp';
import cheese from '@lobehub/fluent-emoji-3d/assets/1f9c0.webp';
import chicken from '@lobehub/fluent-emoji-3d/assets/1f357.webp';
import chilli from '@lobehub/fluent-emoji-3d/assets/1f336-fe0f.webp';
import cocktail from '@lobehub/fluent-emoji-3d/assets/1f378.webp';
import coffee from '@lobehub/fluent-emoji-3d/assets/2615.webp';
import cookie from '@lobehub/fluent-emoji-3d/assets/1f36a.webp';
import croissant from '@lobehub/fluent-emoji-3d/assets/1f950.webp';
import curry from '@lobehub/fluent-emoji-3d/assets/1f35b.webp';
import custard from '@lobehub/fluent-emoji-3d/assets/1f36e.webp';
import doughnut from '@lobehub/fluent-emoji-3d/assets/1f369.webp';
import dumpling from '@lobehub/fluent-emoji-3d/assets/1f95f.webp';
import falafel from '@lobehub/fluent-emoji-3d/assets/1f9c6.webp';
import flatbread from '@lobehub/fluent-emoji-3d/assets/1fad3.webp';
import fries from '@lobehub/fluent-emoji-3d/assets/1f35f.webp';
import herb from '@lobehub/fluent-emoji-3d/assets/1f33f.webp';
import hotDog from '@lobehub/fluent-emoji-3d/assets/1f32d.webp';
import lemon from '@lobehub/fluent-emoji-3d/assets/1f34b.webp';
import lobster from '@lobehub/fluent-emoji-3d/assets/1f99e.webp';
import noodles from '@lobehub/fluent-emoji-3d/assets/1f35c.webp';
import olive from '@lobehub/fluent-emoji-3d/assets/1fad2.webp';
import paella from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import pancakes from '@lobehub/fluent-emoji-3d/assets/1f95e.webp';
import pasta from '@lobehub/fluent-emoji-3d/assets/1f35d.webp';
import pita from '@lobehub/fluent-emoji-3d/assets/1f959.webp';
import pizza from '@lobehub/fluent-emoji-3d/assets/1f355.webp';
import pretzel from '@lobehub/fluent-emoji-3d/assets/1f968.webp';
import sake from '@lobehub/fluent-emoji-3d/assets/1f376.webp';
import salad from '@lobehub/fluent-emoji-3d/assets/1f957.webp';
import sandwich from '@lobehub/fluent-emoji-3d/assets/1f96a.webp';
import shrimp from '@lobehub/fluent-emoji-3d/assets/1f364.webp';
import spritz from '@lobehub/fluent-emoji-3d/assets/1f379.webp';
import steak from '@lobehub/fluent-emoji-3d/assets/1f969.webp';
import stew from '@lobehub/fluent-emoji-3d/assets/1f372.webp';
import sundae from '@lobehub/fluent-emoji-3d/assets/1f368.webp';
import sushi from '@lobehub/fluent-emoji-3d/assets/1f363.webp';
import taco from '@lobehub/fluent-emoji-3d/assets/1f32e.webp';
import tea from '@lobehub/fluent-emoji-3d/assets/1f375.webp';
import tomato from '@lobehub/fluent-emoji-3d/assets/1f345.webp';
import whisky from '@lobehub/fluent-emoji-3d/assets/1f943.webp';
import wine from '@lobehub/fluent-emoji-3d/assets/1f377.webp';

/** Microsoft's Fluent Emoji (MIT), 256 px square. */
export const ART_URLS = {
  avocado,
  beer,
  bento,
  blueberries,
  burger,
  burrito,
  cake,
  cheese,
  chicken,
  chilli,
  cocktail,
  coffee,
  cookie,
  croissant,
  curry,
  custard,
  doughnut,
  dumpling,
  falafel,
  flatbread,
  fries,
  herb,
  hotDog,
  lemon,
  lobster,
  noodles,
  olive,
  paella,
  pancakes,
  pasta,
  pita,
  pizza,
  pretzel,
  sake,
  salad,
  sandwich,
  shrimp,
  spritz,
  steak,
  stew,
  sundae,
  sushi,
  taco,
  tea,
  tomato,
  whisky,
  wine,
};

export type ArtName = keyof typeof ART_URLS;
