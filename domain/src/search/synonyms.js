/** Model-written groups of words and phrases that South Africans use for one thing. Write them as `toWords` gives them. */
const SYNONYM_GROUPS = [
  'braai, shisa nyama, shisanyama, chisa nyama, chisanyama, tshisa nyama, barbecue, bbq, grill',
  'padstal, farm stall, farmstall, plaasstal',
  'market, mark, boeremark, bazaar, imakethe',
  'flea market, vlooimark, car boot',
  'festival, fees, fest, carnival',
  'wine, wyn, winery, vineyard, wingerd, cellar, kelder, wynplaas',
  'beer, bier, brewery, brouery, brewing, taproom, utshwala',
  'bar, pub, kroeg, tavern, shebeen',
  'coffee, koffie, cafe, kafee, roastery, ikhofi',
  'restaurant, eatery, bistro, eetplek, diner',
  'food, kos, eat, ukudla',
  'bakery, bakkery',
  'seafood, seekos, fish, vis',
  'bunny chow, kota, sphatlo',
  'beach, strand, ibhishi',
  'sea, ocean, ulwandle',
  'bay, baai',
  'hike, hiking, trail, walk, stap, staproete, wandelpad',
  'mountain, berg, peak, koppie, intaba',
  'waterfall, waterval, falls',
  'river, rivier, spruit, umfula',
  'dam, lake, meer, vlei, lagoon',
  'forest, woud, bos, woods',
  'gorge, kloof, canyon, poort',
  'cave, grot',
  'garden, tuin, botanical',
  'farm, plaas',
  'wildlife, safari, game drive, game reserve, wildtuin, big five',
  'nature reserve, natuurreservaat',
  'zoo, dieretuin',
  'birds, birding, bird, voels',
  'swimming, swim, swem, pool, swembad',
  'cycling, bike, mtb, fiets',
  'running, run, parkrun, hardloop',
  'viewpoint, lookout, view, uitsig',
  'stargazing, stars, observatory, planetarium, sterre',
  'picnic, piekniek',
  'art, kuns, gallery, galery',
  'heritage, history, historic, erfenis',
  'theatre, theater, teater, playhouse',
  'cinema, movies, film, bioscope, fliek',
  'music, musiek, concert, konsert, gig, umculo',
  'dancing, dance, dans, sokkie, club, jol, groove, party',
  'kids, children, kinders, abantwana',
  'date, romantic, couples',
  'rainy day, indoor, indoors',
  'dogs, dog, pets, honde',
  'soccer, football, sokker, diski',
  'township, kasi',
].map((group) => group.split(', '));

/** Words that people type around what they want. */
const FILLER_WORDS = new Set(
  `a an and around at best by die do en for in me my near nearby of on place places some spot spots
  the things to van where with`.split(/\s+/),
);

const synonymsByPhrase = new Map(
  SYNONYM_GROUPS.flatMap((group) =>
    group.map((phrase) => [
      phrase,
      group.filter((other) => other !== phrase).map((other) => other.split(' ')),
    ]),
  ),
);

const synonymsOf = (phrase) =>
  synonymsByPhrase.get(phrase) ?? synonymsByPhrase.get(phrase.replace(/s$/, ''));

/**
 * Query words as the things they ask for: `[{words, synonyms}]`, where each synonym is a list of
 * words. A known phrase is one term, and filler words are left out.
 */
export function toTerms(queryWords) {
  const terms = [];
  for (let at = 0; at < queryWords.length;) {
    const pair = queryWords.slice(at, at + 2);
    const words = synonymsOf(pair.join(' ')) ? pair : [queryWords[at]];
    if (!FILLER_WORDS.has(words[0])) {
      terms.push({ words, synonyms: synonymsOf(words.join(' ')) ?? [] });
    }
    at += words.length;
  }
  return terms;
}
