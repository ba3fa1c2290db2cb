import type { ArtName } from './artUrls';

export interface Food {
  /** Copies of the art on a plate seen from above; 0 for art that has its own bowl or glass. */
  portionCount: number;
  sides: [ArtName, ArtName];
}

export const FOODS = {
  beer: { portionCount: 0, sides: ['pretzel', 'fries'] },
  bento: { portionCount: 0, sides: ['sake', 'tea'] },
  burger: { portionCount: 1, sides: ['fries', 'tomato'] },
  burrito: { portionCount: 2, sides: ['avocado', 'chilli'] },
  cake: { portionCount: 1, sides: ['coffee', 'blueberries'] },
  cheese: { portionCount: 2, sides: ['olive', 'herb'] },
  chicken: { portionCount: 3, sides: ['chilli', 'lemon'] },
  cocktail: { portionCount: 0, sides: ['olive', 'lemon'] },
  coffee: { portionCount: 0, sides: ['croissant', 'cookie'] },
  cookie: { portionCount: 3, sides: ['coffee', 'blueberries'] },
  croissant: { portionCount: 2, sides: ['coffee', 'blueberries'] },
  curry: { portionCount: 0, sides: ['flatbread', 'chilli'] },
  custard: { portionCount: 0, sides: ['coffee', 'blueberries'] },
  doughnut: { portionCount: 3, sides: ['coffee', 'blueberries'] },
  dumpling: { portionCount: 5, sides: ['chilli', 'herb'] },
  falafel: { portionCount: 1, sides: ['flatbread', 'lemon'] },
  flatbread: { portionCount: 3, sides: ['olive', 'herb'] },
  fries: { portionCount: 0, sides: ['tomato', 'beer'] },
  hotDog: { portionCount: 2, sides: ['fries', 'tomato'] },
  lobster: { portionCount: 1, sides: ['lemon', 'herb'] },
  noodles: { portionCount: 0, sides: ['dumpling', 'chilli'] },
  paella: { portionCount: 1, sides: ['lemon', 'shrimp'] },
  pancakes: { portionCount: 0, sides: ['blueberries', 'coffee'] },
  pasta: { portionCount: 0, sides: ['wine', 'tomato'] },
  pita: { portionCount: 2, sides: ['olive', 'lemon'] },
  pizza: { portionCount: 3, sides: ['tomato', 'herb'] },
  pretzel: { portionCount: 2, sides: ['cheese', 'herb'] },
  sake: { portionCount: 0, sides: ['sushi', 'shrimp'] },
  salad: { portionCount: 0, sides: ['avocado', 'lemon'] },
  sandwich: { portionCount: 1, sides: ['tomato', 'herb'] },
  shrimp: { portionCount: 5, sides: ['lemon', 'herb'] },
  spritz: { portionCount: 0, sides: ['lemon', 'olive'] },
  steak: { portionCount: 1, sides: ['tomato', 'herb'] },
  stew: { portionCount: 0, sides: ['chilli', 'herb'] },
  sundae: { portionCount: 0, sides: ['cookie', 'blueberries'] },
  sushi: { portionCount: 2, sides: ['shrimp', 'herb'] },
  taco: { portionCount: 3, sides: ['avocado', 'chilli'] },
  tea: { portionCount: 0, sides: ['cookie', 'lemon'] },
  whisky: { portionCount: 0, sides: ['lemon', 'olive'] },
  wine: { portionCount: 0, sides: ['cheese', 'olive'] },
} satisfies Partial<Record<ArtName, Food>>;

export type FoodName = keyof typeof FOODS;
