import type { Allergen } from '@homebaker/domain';

type StarterGood = [
  name: string,
  description: string,
  unit: string,
  drawingCode: string,
  allergens: Allergen[],
];

const BAKED: Allergen[] = ['gluten', 'eggs', 'milk'];
const CHOCOLATE: Allergen[] = ['milk', 'soya'];

/** By category. */
// prettier-ignore
export const STARTER_GOODS: Record<string, StarterGood[]> = {
  cookies: [
    ['Chocolate chip', 'Crisp at the edge and soft in the middle.', 'box of 6', 'cookies_round_1_smooth_biscuit-cocoa_beads_2', [...BAKED, 'soya']],
    ['Oat and raisin', 'Chewy oats, plump raisins and cinnamon.', 'box of 6', 'cookies_round_1_drip_caramel-plum-ivory_beads_3', [...BAKED, 'sulphites']],
    ['Ginger snaps', 'Thin, crackled and hot with Kaduna ginger.', 'box of 12', 'cookies_square_1_smooth_caramel-biscuit__4', BAKED],
    ['Iced hearts', 'Butter biscuits under pink royal icing.', 'box of 8', 'cookies_heart_1_fondant_biscuit-pink_sprinkles_1', BAKED],
    ['Double chocolate sandwich', 'Two dark cocoa cookies around a vanilla cream.', 'box of 6', 'cookies_round_1_naked_chocolate-ivory_beads_0', [...BAKED, 'soya']],
    ['Shortbread fingers', 'Butter, flour and sugar, with a drizzle of chocolate.', 'box of 10', 'cookies_rectangle_1_drip_gold-chocolate-cocoa__3', ['gluten', 'milk', 'soya']],
    ['Chin chin', 'Crunchy little bites with nutmeg, fried fresh.', '500 g tub', 'bites_square_1_smooth_biscuit-green__2', BAKED],
  ],
  brownies: [
    ['Salted caramel brownies', 'Dense squares with a seam of caramel.', 'box of 9', 'brownies_square_1_drip_cocoa-caramel__0', [...BAKED, 'soya']],
    ['Fudge brownies', 'A paper-thin crust over a dark chocolate middle.', 'box of 9', 'brownies_square_1_smooth_cocoa-chocolate_berries_4', [...BAKED, 'soya']],
    ['Walnut brownies', 'Chewy chocolate bars full of toasted walnuts.', 'box of 6', 'brownies_rectangle_1_smooth_chocolate-biscuit_beads_3', [...BAKED, 'soya', 'tree nuts']],
    ['Cheesecake swirl brownies', 'Red velvet brownie marbled with cream cheese.', 'box of 9', 'brownies_square_1_naked_red-ivory__1', BAKED],
    ['Blondies', 'Browned butter, vanilla and chunks of white chocolate.', 'box of 9', 'brownies_square_1_smooth_biscuit-ivory_beads_4', [...BAKED, 'soya']],
    ['Party brownie bars', 'Iced in pink and covered with sprinkles.', 'box of 12', 'brownies_rectangle_1_fondant_cocoa-pink_sprinkles_2', [...BAKED, 'soya']],
  ],
  chocolates: [
    ['Truffle box', 'Hand-rolled dark and milk truffles.', 'box of 12', 'chocolates_square_1_drip_cocoa-chocolate-gold__1', CHOCOLATE],
    ['Ondo dark bar', 'Seventy per cent cocoa from Ondo State, tempered by hand.', '100 g bar', 'chocolates_rectangle_1_smooth_cocoa-gold-green__2', ['soya']],
    ['Heart bonbons', 'Milk and white chocolate shells with a strawberry centre.', 'box of 8', 'chocolates_heart_1_drip_chocolate-ivory-red__0', CHOCOLATE],
    ['Coconut snowballs', 'Coconut candy dipped in white chocolate.', 'box of 10', 'chocolates_round_1_smooth_ivory-biscuit-chocolate_beads_4', [...CHOCOLATE, 'sulphites']],
    ['Cashew milk bar', 'Creamy milk chocolate with roasted cashews.', '100 g bar', 'chocolates_rectangle_1_smooth_chocolate-biscuit-plum_beads_3', [...CHOCOLATE, 'tree nuts']],
    ['Groundnut rochers', 'Soft praline rolled in chocolate and chopped groundnuts.', 'box of 10', 'chocolates_round_1_drip_chocolate-biscuit-gold_beads_0', [...CHOCOLATE, 'peanuts']],
  ],
  jar_dessert: [
    ['Red velvet jar', 'Sponge and cream cheese, ready for a spoon.', 'jar', 'jar_round_1_smooth_red-ivory_swirls-berries_4', BAKED],
    ['Chocolate mousse jar', 'Dark mousse layered with brownie crumbs.', 'jar', 'jar_round_1_drip_chocolate-cocoa_swirls_0', [...BAKED, 'soya']],
    ['Fruit parfait', 'Thick yoghurt, granola, berries and honey.', 'cup', 'jar_square_1_naked_ivory-pink-biscuit_berries-beads_3', ['gluten', 'milk', 'tree nuts']],
    ['Banoffee jar', 'Biscuit, toffee, banana and cream, sealed for the journey.', 'jar', 'jar_round_1_fondant_caramel-lemon-red__2', ['gluten', 'milk']],
    ['Mango cheesecake cup', 'No-bake cheesecake with ripe mango purée.', 'cup', 'jar_square_1_smooth_orange-ivory_swirls_4', ['gluten', 'milk']],
    ['Zobo trifle jar', 'Hibiscus jelly, sponge and custard.', 'jar', 'jar_round_1_naked_plum-lemon-blush_swirls-sprinkles_1', BAKED],
  ],
  dessert: [
    ['Crème caramel', 'Silky baked custard in its own syrup.', 'pack of 4', 'dessert_round_1_drip_lemon-caramel_swirls-berries_4', ['eggs', 'milk']],
    ['Puff-puff', 'Soft, sweet and golden, with a little nutmeg.', 'box of 20', 'bites_round_1_smooth_caramel-navy__2', ['gluten']],
    ['Crème brûlée', 'Vanilla custard under a crackling sugar top.', 'pack of 4', 'pot_round_1_smooth_gold-caramel_berries_3', ['eggs', 'milk']],
    ['Vanilla cupcakes', 'Fluffy sponge with tall swirls of buttercream.', 'box of 6', 'cupcakes_round_1_smooth_blush-sky_sprinkles-berries_1', BAKED],
    ['Banana bread', 'Very ripe bananas and brown sugar, good for three days.', 'loaf', 'loaf_round_1_smooth_caramel-biscuit_beads_0', BAKED],
    ['Tiramisu', 'Coffee-soaked sponge, mascarpone and cocoa.', 'tray of 6', 'slice_round_1_smooth_caramel-ivory-cocoa_swirls_4', BAKED],
    ['Lemon tart', 'Sharp lemon curd in a crisp butter crust.', 'whole tart', 'tart_round_1_smooth_lemon-biscuit_swirls-berries_3', BAKED],
  ],
};
