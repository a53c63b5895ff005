import * as region from './regions.js';

const SITES_OF_MEMORY =
  /apartheid|constitution hill|mandela (house|museum)|pieterson|district six|photographic/i;

/**
 * When each file in scenes/ may be a cover.
 * - `tags`: it suits listings with one of these tags.
 * - `title`: it shows the very thing that such a title names, so it comes first.
 * - `where`: it is never used elsewhere.
 * - `not`: it is never used for such a title.
 */
export const SCENE_RULES = {
  // Land
  'botanical-garden': { tags: ['garden'] },
  'bushveld-giraffes': { tags: ['wildlife'], title: /\bzoo(?! lake)/i, where: region.bushveld },
  canyon: { tags: ['viewpoint'], title: /rondavels|god's window/i, where: region.escarpment },
  cave: { title: /\bcaves?\b/i },
  'cycle-trail': { tags: ['cycling'] },
  drakensberg: {
    tags: ['hike', 'viewpoint', 'adventure'],
    title: /sentinel|giant's castle|tugela/i,
    where: region.drakensberg,
  },
  'elephant-waterhole': { title: /elephant|kruger|pilanesberg|hluhluwe|marakele|mapungubwe/i },
  'forest-trail': {
    tags: ['hike'],
    title: /forest (?!edge)|chimp|bird of prey/i,
    where: region.forestBelt,
    not: /koppie/i,
  },
  'fynbos-mountain': {
    tags: ['hike', 'viewpoint', 'wildlife'],
    title: /lion's head|jonkershoek/i,
    where: region.fynbos,
  },
  'jacaranda-park': { tags: ['running'], not: /mountain|trail/i },
  'karoo-windpump': { tags: ['hike', 'viewpoint'], title: /karoo national/i, where: region.karoo },
  'koppie-lookout': { tags: ['viewpoint', 'hike', 'adventure'], title: /koppie/i },
  'starry-sky': { tags: ['stargazing'] },
  'table-mountain': {
    tags: ['viewpoint'],
    title: /table mountain|robben island|blouberg/i,
    where: region.tableBay,
  },
  wildflowers: { title: /\b(wild)?flower|skilpad|goegap|hantam|west coast national/i },
  'zebra-plains': { tags: ['wildlife', 'animals'], not: /bird|chimp|forest|cliff|harbour/i },

  // Water
  aquarium: { title: /aquarium|marine world/i },
  'beach-huts': { tags: ['beach'], title: /muizenberg/i, where: region.capeCoast },
  'tidal-pool': { tags: ['beach'], title: /tidal pool|sea point/i, where: region.coast },
  flamingos: { title: /bird(?! of prey)|flamingo|wetland|nylsvley|frog/i },
  harbour: { tags: ['seafood'], title: /harbour\b/i, where: region.coast },
  'lakeside-picnic': { tags: ['picnic'], title: /\bdam\b|rafting|tubing|zoo lake/i },
  lighthouse: { title: /lighthouse|cape point|cape recife/i, where: region.coast },
  penguins: { title: /penguin/i, where: region.coast },
  'sea-cliffs': {
    title: /cliff path|heads|chapman|river mouth|hole in the wall|nahoon|robberg|de hoop/i,
    where: region.coast,
  },
  'surf-beach': {
    tags: ['beach'],
    title: /surf festival|volleyball|open water|golden mile/i,
    where: region.warmCoast,
  },
  'swimming-pool': { title: /splash|springs|of waves|water ?park|swimming (pool|bath)/i },
  waterfall: { tags: ['waterfall'], title: /rock pools|mac mac pools|gorge lift/i },

  // Family
  farmyard: { title: /farmyard|petting|(strawberry|animal) farm/i },
  funfair: { tags: ['rides'], not: /picking|cableway/i },
  playground: { tags: ['playground'] },
  'science-hall': { tags: ['science'], not: /reserve|trail|crater/i },

  // Markets and food
  braai: { tags: ['braai'] },
  'candlelit-table': {
    tags: ['restaurant'],
    title: /bistro|chef's/i,
    not: /kitchen|cooking|lunch|pancake|injera|dumpling/i,
  },
  coffee: { tags: ['coffee'] },
  'craft-stall': { tags: ['crafts'] },
  'farm-stall': { tags: ['farm-stall'] },
  'flea-market': { tags: ['flea-market'] },
  'food-truck': { tags: ['street-food'] },
  'fruit-stalls': { tags: ['farmers-market'] },
  'night-market': { title: /(night|evening|twilight).*(market|stalls)/i },
  'seafood-platter': { tags: ['seafood'] },
  'shared-plates': { tags: ['restaurant'] },
  taproom: { tags: ['beer'], title: /\bpub\b/i },
  'vineyard-tasting': { tags: ['wine'], not: /\b(bar|room|cellar)\b/i },
  'wine-cellar': { tags: ['wine'], title: /barrel|tasting room|wine bar/i, not: /walk|lawn/i },
  winelands: {
    tags: ['wine'],
    title: /wine estate|drostdy/i,
    where: region.cape,
    not: /\b(bar|room|cellar)\b/i,
  },

  // Culture
  gallery: { tags: ['art'] },
  'historic-street': { title: /bo-kaap/i, where: region.tableBay },
  monument: { title: /monument|memorial|battlefield|freedom park|capture site|donkin/i },
  'museum-hall': { tags: ['museum', 'heritage'], not: SITES_OF_MEMORY },
  'photo-exhibition': {
    tags: ['museum', 'heritage'],
    title: SITES_OF_MEMORY,
    not: /village|valley|skull|open-air/i,
  },
  'museum-portico': { tags: ['museum'], not: /open-air|pieterson|room/i },
  'ndebele-house': { title: /ndebele|cultural (village|museum)/i, where: region.northEast },
  'rock-art': { title: /rock art|origins/i },
  'stoep-street': {
    title: /(historic|diamond) village|(heritage|town|ghost) walk|village museum|matjiesfontein/i,
  },

  // Events and nights out
  'city-rooftop': {
    tags: ['bar'],
    title: /rooftop|skyline/i,
    where: region.bigCity,
    not: /boat|pub\b/i,
  },
  'cocktail-bar': { tags: ['bar'] },
  'comedy-mic': { tags: ['comedy'] },
  'concert-stage': {
    tags: ['live-music'],
    not: /afternoon|morning|lawn|acoustic|picnic|drum|gathering/i,
  },
  'dance-floor': { tags: ['dancing'] },
  'festival-field': {
    tags: ['festival'],
    title: /concerts? under|on the lawn|(choir|band) afternoon|marimba|drum|dance gathering/i,
  },
  'jazz-club': { tags: ['live-music'], title: /jazz/i, not: /choir|drum|gathering|sing-off|band/i },
  stadium: { title: /stadium|five-a-side|soccer|football|rugby/i },
  'sports-kit': { tags: ['sport'] },
  theatre: { tags: ['theatre'] },
};

/** For a listing that no rule suits: scenes that are at home anywhere in the country. */
export const CATEGORY_SCENES = {
  family: ['lakeside-picnic', 'playground'],
  market: ['fruit-stalls', 'craft-stall'],
  event: ['festival-field'],
  outdoor: ['koppie-lookout'],
  food: ['shared-plates'],
  culture: ['museum-hall', 'museum-portico'],
  nightlife: ['cocktail-bar'],
};
