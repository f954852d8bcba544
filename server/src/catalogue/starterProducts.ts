import type { Allergen, Occasion } from '@homebaker/domain';

export interface StarterProduct {
  category: string;
  name: string;
  description: string;
  occasions: Occasion[];
  flavours: string[];
  unit: string | null;
  allergens: Allergen[];
  drawingCode: string;
}

const BAKED: Allergen[] = ['gluten', 'eggs', 'milk'];

const cake = (
  name: string,
  description: string,
  occasions: Occasion[],
  flavours: string[],
  drawingCode: string,
): StarterProduct => ({
  category: 'cake',
  name,
  description,
  occasions,
  flavours,
  unit: null,
  allergens: BAKED,
  drawingCode,
});
const good = (
  category: string,
  name: string,
  description: string,
  unit: string,
  drawingCode: string,
): StarterProduct => ({
  category,
  name,
  description,
  occasions: ['other'],
  flavours: [],
  unit,
  allergens: BAKED,
  drawingCode,
});

export const STARTER_PRODUCTS: StarterProduct[] = [
  cake(
    'Chocolate fudge',
    'Dark, moist layers under a glossy ganache, with cream and cherries.',
    ['birthday', 'anniversary'],
    ['Dark chocolate', 'Milk chocolate'],
    'cake_round_1_drip_chocolate-cocoa_swirls-berries_0',
  ),
  cake(
    'Red velvet',
    'Soft cocoa sponge layered with tangy cream cheese.',
    ['birthday', 'anniversary', 'wedding'],
    ['Red velvet'],
    'cake_round_1_naked_red-ivory_swirls_1',
  ),
  cake(
    'Confetti drip',
    'Vanilla sponge with sprinkles baked in and a pink drip.',
    ['birthday'],
    ['Vanilla', 'Strawberry'],
    'cake_round_1_drip_ivory-pink_sprinkles-candles_4',
  ),
  cake(
    'Garden wedding',
    'Fondant with gold beads and sugar flowers.',
    ['wedding'],
    ['Vanilla', 'Rich fruit'],
    'cake_round_1_fondant_blush-ivory-gold_beads-flowers_3',
  ),
  good(
    'cookies',
    'Chocolate chip',
    'Crisp at the edge and soft in the middle.',
    'box of 6',
    'cookies_round_1_smooth_biscuit-cocoa_beads_2',
  ),
  good(
    'cookies',
    'Oat and raisin',
    'Chewy oats, plump raisins and cinnamon.',
    'box of 6',
    'cookies_round_1_smooth_caramel-plum_beads_3',
  ),
  good(
    'brownies',
    'Salted caramel brownies',
    'Dense squares with a seam of caramel.',
    'box of 9',
    'brownies_round_1_smooth_cocoa-caramel_beads_0',
  ),
  good(
    'chocolates',
    'Truffle box',
    'Hand-rolled dark and milk truffles.',
    'box of 12',
    'chocolates_round_1_smooth_cocoa-chocolate-gold__1',
  ),
  good(
    'jar_dessert',
    'Red velvet jar',
    'Sponge and cream cheese, ready for a spoon.',
    'jar',
    'jar_round_1_smooth_red-ivory_swirls-berries_4',
  ),
  good(
    'dessert',
    'Crème caramel',
    'Silky baked custard in its own syrup.',
    'pack of 4',
    'dessert_round_1_smooth_lemon-caramel_swirls_2',
  ),
];
