import type { Allergen, Occasion } from '@homebaker/domain';

/** `look` is a drawing's code without its kind. `extras` are allergens besides gluten, eggs and milk. */
type StarterCake = [
  name: string,
  description: string,
  occasions: Occasion[],
  flavours: string[],
  look: string,
  egglessPossible: boolean,
  extras?: Allergen[],
];

// prettier-ignore
export const STARTER_CAKES: StarterCake[] = [
  ['Chocolate fudge', 'Dark, moist layers under a glossy ganache, with cream and cherries.', ['birthday', 'anniversary'], ['Dark chocolate', 'Milk chocolate'], 'round_1_drip_chocolate-cocoa_swirls-berries_0', true],
  ['Red velvet', 'Soft cocoa sponge layered with tangy cream cheese.', ['birthday', 'anniversary', 'wedding'], ['Red velvet'], 'round_1_naked_red-ivory_swirls_1', true],
  ['Confetti drip', 'Vanilla sponge with sprinkles baked in and a pink drip.', ['birthday'], ['Vanilla', 'Strawberry'], 'round_1_drip_ivory-pink_sprinkles-candles_4', true],
  ['Nigerian butter cake', 'The party cake we grew up on: dense, golden and scented with nutmeg.', ['birthday', 'wedding', 'other'], ['Vanilla', 'Nutmeg'], 'square_1_smooth_biscuit-ivory_beads-swirls_3', false],
  ['Garden wedding', 'Three tiers of smooth fondant with gold beads and sugar flowers.', ['wedding'], ['Vanilla', 'Rich fruit', 'Red velvet'], 'round_3_fondant_blush-ivory-gold_beads-flowers_3', true],
  ['Classic vanilla', 'A light sponge with real vanilla seeds and silky buttercream.', ['birthday', 'other'], ['Vanilla'], 'round_1_smooth_ivory-lemon_swirls-beads_2', true],
  ['Strawberries and cream', 'Airy sponge, whipped cream and a crown of fresh berries.', ['birthday', 'anniversary'], ['Strawberry', 'Vanilla'], 'round_1_naked_pink-ivory_swirls-berries_3', true],
  ['Black Forest', 'Chocolate sponge soaked in cherry syrup, with cream and whole cherries.', ['birthday', 'anniversary'], ['Dark chocolate', 'Cherry'], 'round_1_naked_cocoa-ivory_swirls-berries_4', true, ['soya']],
  ['Salted caramel drip', 'Brown-sugar sponge with caramel buttercream and a pinch of sea salt.', ['birthday', 'anniversary'], ['Caramel', 'Vanilla'], 'round_1_drip_ivory-caramel_swirls_0', true],
  ['Zobo velvet', 'Hibiscus, ginger and clove give this deep purple sponge its tang.', ['birthday', 'other'], ['Zobo'], 'round_1_drip_blush-plum_flowers_2', true],
  ['Chapman cake', 'Orange, grenadine and a dash of bitters, after the Lagos cocktail.', ['birthday', 'other'], ['Orange'], 'round_1_drip_orange-red_swirls-berries_4', true, ['sulphites']],
  ['Coconut cloud', 'Coconut-milk sponge under drifts of cream and fresh coconut.', ['anniversary', 'wedding', 'other'], ['Coconut'], 'round_1_smooth_ivory-biscuit_swirls-beads_4', true, ['sulphites']],
  ['Carrot and walnut', 'Spiced carrot cake with toasted walnuts and cream cheese.', ['birthday', 'other'], ['Carrot'], 'round_1_naked_caramel-ivory-orange_beads_3', true, ['tree nuts']],
  ['Lemon drizzle', 'Zesty sponge soaked in syrup and finished with a sharp glaze.', ['birthday', 'other'], ['Lemon'], 'square_1_drip_lemon-ivory_flowers_4', true],
  ['Sweetheart', 'A heart in rose buttercream, with a piped border and berries.', ['anniversary'], ['Strawberry', 'Red velvet', 'Vanilla'], 'heart_1_smooth_pink-blush_beads-berries_1', true],
  ['Baked cheesecake', 'Slow-baked and creamy on a biscuit base, with berry sauce.', ['anniversary', 'other'], ['Vanilla', 'Strawberry'], 'round_1_drip_lemon-red_berries_0', false],
  ['Cookies and cream', 'Cocoa biscuits crushed through a vanilla sponge and its frosting.', ['birthday'], ['Vanilla', 'Milk chocolate'], 'round_1_drip_ivory-cocoa-chocolate_swirls-beads_1', true, ['soya']],
  ['Rich fruit cake', 'Fruit steeped in brandy for weeks, under marzipan and fondant.', ['wedding', 'anniversary', 'other'], ['Rich fruit'], 'square_1_fondant_ivory-red-gold_beads-berries_3', false, ['tree nuts', 'sulphites']],
  ['Aso-oke engagement', 'Two tiers in wine and gold for the traditional ceremony.', ['wedding'], ['Rich fruit', 'Vanilla', 'Red velvet'], 'round_2_fondant_plum-gold-lemon_beads_2', true],
  ['Mango and passion fruit', 'Tropical curd between light sponges, with a mango glaze.', ['birthday', 'other'], ['Mango'], 'round_1_drip_lemon-orange_swirls_3', true],
  ['Mocha', 'Espresso sponge, coffee buttercream and dark chocolate pearls.', ['anniversary', 'other'], ['Coffee', 'Dark chocolate'], 'square_1_naked_chocolate-biscuit-cocoa_beads_2', true, ['soya']],
  ['Unicorn dream', 'Pastel layers in lilac and pink, with sprinkles and candles.', ['birthday'], ['Vanilla', 'Strawberry'], 'round_1_drip_lilac-pink_swirls-sprinkles-candles_2', true],
  ['Little champion', 'A sky-blue party cake that cuts into neat squares for a whole class.', ['birthday'], ['Vanilla', 'Milk chocolate'], 'rectangle_1_smooth_sky-navy_sprinkles-candles_0', true],
  ['Marble cake', 'Vanilla and chocolate batters swirled together, in a thin coat of ganache.', ['birthday', 'other'], ['Vanilla', 'Milk chocolate'], 'rectangle_1_naked_biscuit-chocolate__4', true],
  ['Pineapple upside-down', 'Caramelised pineapple and cherries on a buttery sponge.', ['other'], ['Pineapple'], 'round_1_drip_biscuit-gold_berries_1', true, ['sulphites']],
  ['Golden jubilee', 'Ivory and gold, for fifty years or any number worth a speech.', ['anniversary', 'birthday'], ['Vanilla', 'Rich fruit', 'Caramel'], 'round_1_fondant_gold-ivory_beads-flowers_4', true],
  ['Pistachio and rose', 'Ground pistachio sponge with rose-water cream.', ['anniversary', 'wedding'], ['Pistachio'], 'round_1_smooth_sage-blush_flowers_1', false, ['tree nuts']],
  ['Groundnut praline', 'Roasted groundnut buttercream and brittle on chocolate sponge.', ['birthday', 'other'], ['Groundnut', 'Milk chocolate'], 'round_1_drip_caramel-chocolate-biscuit_beads_2', true, ['peanuts', 'soya']],
  ['Midnight and gold', 'Navy fondant with gold trim, for graduations and milestone birthdays.', ['birthday', 'other'], ['Dark chocolate', 'Red velvet', 'Vanilla'], 'round_1_fondant_navy-gold-lemon_beads-candles_0', true],
  ['White wedding', 'Four square tiers of ivory and blush fondant with pearls and sugar flowers.', ['wedding'], ['Vanilla', 'Rich fruit', 'Coconut'], 'square_4_fondant_ivory-blush-gold_beads-flowers_1', true],
  ['Chocolate heart', 'Truffle cake in a mirror glaze, made for two and their friends.', ['anniversary'], ['Dark chocolate', 'White chocolate'], 'heart_1_drip_cocoa-red_berries_2', true, ['soya']],
  ['Naming day', 'Soft green and cream, to welcome the newest member of the family.', ['other'], ['Vanilla', 'Coconut'], 'round_1_fondant_sage-ivory_beads-swirls_0', true],
];
