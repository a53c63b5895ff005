import { TypedFastBitSet } from 'typedfastbitset';
import { CATEGORY_LABELS, TAG_LABELS } from '../taxonomy.js';
import { WordIndex } from './WordIndex.js';
import { likelySpellings } from './misspelling.js';
import { toTerms } from './synonyms.js';
import { toWords } from './words.js';

// Shorter text than this turns up everywhere by chance.
const SHORTEST_LABEL_PREFIX = 3;
const SHORTEST_FRAGMENT = 4;

const TAXONOMY_WORDS = new Map(
  Object.entries({ ...CATEGORY_LABELS, ...TAG_LABELS }).map(([value, label]) => [
    value,
    toWords(`${value} ${label}`),
  ]),
);

const labelWords = ({ category, tags = [], town }) => [
  ...new Set([category, ...tags].flatMap((value) => TAXONOMY_WORDS.get(value) ?? [])),
  ...toWords(town ?? ''),
];

const splitWords = (text) => (text ? text.split(' ') : []);
const intersectAll = (sets) => sets.reduce((common, set) => common.intersection(set));

const startsAtAWord = (words, runTogether) =>
  words.some(
    (word, at) => runTogether.startsWith(word) && words.slice(at).join('').startsWith(runTogether),
  );

/** The name and "similar" matching rules, over each slot's title and its category, tags and town. */
export class TextIndex {
  constructor() {
    this.titles = { index: new WordIndex(), textBySlot: [] };
    this.labels = { index: new WordIndex(), textBySlot: [] };
  }

  /** Slots are first used in order from 0. */
  put(slot, listing) {
    for (const [{ index, textBySlot }, words] of [
      [this.titles, toWords(listing.title)],
      [this.labels, labelWords(listing)],
    ]) {
      const text = words.join(' ');
      if (text === textBySlot[slot]) continue;
      index.remove(slot, splitWords(textBySlot[slot]));
      index.add(slot, words);
      textBySlot[slot] = text;
    }
  }

  remove(slot) {
    this.put(slot, { title: '' });
  }

  emptySet() {
    return TypedFastBitSet.fromWords(new Uint32Array((this.titles.textBySlot.length + 32) >>> 5));
  }

  /**
   * The slots whose title has every query word at the start of a word, or has the query, run
   * together, starting at a word.
   */
  nameMatches(queryWords) {
    const { index, textBySlot } = this.titles;
    const starting = (text, set = this.emptySet()) => index.collect(index.startingWith(text), set);
    const matches = intersectAll([...new Set(queryWords)].map((word) => starting(word)));

    const runTogether = queryWords.join('');
    if (queryWords.length > 1) starting(runTogether, matches);
    for (const firstWord of index.leading(runTogether)) {
      const rest = runTogether.slice(firstWord.length);
      const nextWords = index.startingWith(rest).concat(index.leading(rest));
      if (nextWords.length === 0) continue;
      index
        .collect([firstWord], this.emptySet())
        .intersection(index.collect(nextWords, this.emptySet()))
        .difference(matches)
        .forEach((slot) => {
          if (startsAtAWord(splitWords(textBySlot[slot]), runTogether)) matches.add(slot);
        });
    }
    return matches;
  }

  /** The slots that loosely match every term of the query. Name matches may be among them. */
  similarMatches(queryWords) {
    const matchesByTerm = toTerms(queryWords).map(({ words, synonyms }) => {
      const matches = intersectAll(words.map((word) => this.typedWordMatches(word)));
      for (const phrase of synonyms) {
        if (phrase.length === 1) this.synonymMatches(phrase[0], matches);
        else matches.union(intersectAll(phrase.map((word) => this.synonymMatches(word))));
      }
      return matches;
    });
    return matchesByTerm.length > 0 ? intersectAll(matchesByTerm) : this.emptySet();
  }

  typedWordMatches(word) {
    const titles = this.titles.index;
    const labels = this.labels.index;
    const titleWords = titles.startingWith(word);
    const matches = titles.collect(titleWords, this.emptySet());
    if (word.length >= SHORTEST_LABEL_PREFIX) labels.collect(labels.startingWith(word), matches);
    if (word.length >= SHORTEST_FRAGMENT) titles.collect(titles.containing(word), matches);

    if (!titleWords.some((titleWord) => titles.isUsed(titleWord))) {
      for (const index of [titles, labels]) {
        index.collect(likelySpellings(word, index.startingWith(word[0])), matches);
      }
      if (word.length > SHORTEST_FRAGMENT) {
        // A wrong first letter: "kraft" for "craft".
        const rest = word.slice(1);
        const rhymes = titles.containing(rest).filter((other) => other.indexOf(rest) <= 1);
        titles.collect(rhymes, matches);
      }
    }
    return matches;
  }

  /** A synonym counts as a whole word or its plural, or as the end of a compound. */
  synonymMatches(word, matches = this.emptySet()) {
    const titles = this.titles.index;
    const forms = [word, `${word}s`];
    if (word.length >= SHORTEST_FRAGMENT) {
      const compounds = titles.containing(word).filter((other) => other.endsWith(word));
      titles.collect(compounds, matches);
    }
    return this.labels.index.collect(forms, titles.collect(forms, matches));
  }
}
