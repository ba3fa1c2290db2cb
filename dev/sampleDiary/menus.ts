import type { Category } from '../../src/domain/place';
import type { FoodName } from './images/foods';

interface Menu {
  category: Category;
  /** The signature dish comes first. */
  dishes: Record<string, FoodName>;
}

export const MENUS = {
  Bakery: {
    category: 'cafe',
    dishes: {
      'Almond croissant': 'croissant',
      'Raspberry doughnut': 'doughnut',
      'Flat white': 'coffee',
    },
  },
  Beer: {
    category: 'bar',
    dishes: {
      'Hazy pale ale': 'beer',
      'Warm pretzel': 'pretzel',
      'Chicago dog': 'hotDog',
    },
  },
  Brunch: {
    category: 'restaurant',
    dishes: {
      'Buttermilk pancakes': 'pancakes',
      'Breakfast sandwich': 'sandwich',
      'Filter coffee': 'coffee',
    },
  },
  Burgers: {
    category: 'restaurant',
    dishes: {
      'Double smash burger': 'burger',
      'Garlic fries': 'fries',
      'Hot fudge sundae': 'sundae',
    },
  },
  Cocktails: {
    category: 'bar',
    dishes: {
      'Gin martini': 'cocktail',
      'Smoked old fashioned': 'whisky',
      'Blood orange spritz': 'spritz',
    },
  },
  Coffee: {
    category: 'cafe',
    dishes: {
      Cortado: 'coffee',
      'Rye chocolate cookie': 'cookie',
      'Matcha latte': 'tea',
    },
  },
  Dessert: {
    category: 'cafe',
    dishes: {
      'Strawberry shortcake': 'cake',
      'Pistachio sundae': 'sundae',
      'Crème caramel': 'custard',
    },
  },
  'Dim sum': {
    category: 'restaurant',
    dishes: {
      'Har gow': 'dumpling',
      'Salt and pepper prawns': 'shrimp',
      'Jasmine tea': 'tea',
    },
  },
  Indian: {
    category: 'restaurant',
    dishes: {
      'Butter chicken': 'curry',
      'Garlic naan': 'flatbread',
      'Tandoori drumsticks': 'chicken',
    },
  },
  Italian: {
    category: 'restaurant',
    dishes: {
      'Tagliatelle al ragù': 'pasta',
      'Pizzetta piccante': 'pizza',
      'Panna cotta': 'custard',
      Barbera: 'wine',
    },
  },
  Korean: {
    category: 'restaurant',
    dishes: {
      'Soy garlic chicken': 'chicken',
      'Kimchi jjigae': 'stew',
      Mandu: 'dumpling',
    },
  },
  Lebanese: {
    category: 'restaurant',
    dishes: {
      'Chicken shawarma': 'pita',
      Falafel: 'falafel',
      Fattoush: 'salad',
    },
  },
  Mexican: {
    category: 'restaurant',
    dishes: {
      'Tacos al pastor': 'taco',
      'Carnitas burrito': 'burrito',
      Paloma: 'spritz',
    },
  },
  Pizza: {
    category: 'restaurant',
    dishes: { 'Hot honey pepperoni': 'pizza', 'Little gem salad': 'salad' },
  },
  Ramen: {
    category: 'restaurant',
    dishes: { 'Spicy miso ramen': 'noodles', 'Pork gyoza': 'dumpling' },
  },
  Seafood: {
    category: 'restaurant',
    dishes: {
      'Grilled lobster': 'lobster',
      'Garlic prawns': 'shrimp',
      Cioppino: 'stew',
    },
  },
  Sichuan: {
    category: 'restaurant',
    dishes: {
      'Chilli oil wontons': 'dumpling',
      'Mapo tofu': 'stew',
      'Dan dan noodles': 'noodles',
    },
  },
  Spanish: {
    category: 'restaurant',
    dishes: {
      'Paella de marisco': 'paella',
      'Gambas al ajillo': 'shrimp',
      Manchego: 'cheese',
    },
  },
  Steak: {
    category: 'restaurant',
    dishes: {
      'Dry-aged ribeye': 'steak',
      'Beef fat fries': 'fries',
      Malbec: 'wine',
    },
  },
  Sushi: {
    category: 'restaurant',
    dishes: {
      'Chef’s nigiri': 'sushi',
      'Tempura bento': 'bento',
      'Junmai sake': 'sake',
    },
  },
  Thai: {
    category: 'restaurant',
    dishes: {
      'Massaman curry': 'curry',
      'Tom yum': 'stew',
      'Papaya salad': 'salad',
    },
  },
  Vietnamese: {
    category: 'restaurant',
    dishes: {
      'Phở tái': 'noodles',
      'Bánh mì': 'sandwich',
      'Lemongrass prawns': 'shrimp',
    },
  },
  Wine: {
    category: 'bar',
    dishes: { 'Chilled gamay': 'wine', 'Cheese board': 'cheese' },
  },
} satisfies Record<string, Menu>;

export type SampleCuisine = keyof typeof MENUS;
