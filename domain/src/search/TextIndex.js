import { CATEGORY_LABELS, TAG_LABELS } from '../taxonomy.js';
import { SlotAlgebra } from './SlotAlgebra.js';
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

/** What a listing is besides its title: its category, tags and town. */
export const labelsOf = ({ category, tags = [], town }) =>
  [category, ...tags, town].filter(Boolean);
export const wordsOfLabel = (label) => TAXONOMY_WORDS.get(label) ?? toWords(label);

const splitWords = (text) => (text ? text.split(' ') : []);

const startsAtAWord = (words, runTogether) =>
  words.some(
    (word, at) => runTogether.startsWith(word) && words.slice(at).join('').startsWith(runTogether),
  );

/** The name and "similar" matching rules, over each slot's title and its category, tags and town. */
export class TextIndex {
  constructor() {
    this.titles = new WordIndex();
    this.titleBySlot = [];
    // There are few labels, so words lead to labels, and only labels to slots.
    this.labelsByWord = new WordIndex();
    this.slotsByLabel = new WordIndex();
    this.labelsBySlot = [];
    this.algebra = new SlotAlgebra();
  }

  /** Slots are first used in order from 0. */
  put(slot, listing) {
    this.algebra.makeRoomFor(slot);
    const words = toWords(listing.title);
    const title = words.join(' ');
    if (title !== this.titleBySlot[slot]) {
      this.titles.remove(slot, splitWords(this.titleBySlot[slot]));
      this.titles.add(slot, words);
      this.titleBySlot[slot] = title;
    }

    const labels = labelsOf(listing);
    const joined = labels.join('\n');
    if (joined === this.labelsBySlot[slot]) return;
    for (const label of labels)
      if (!this.slotsByLabel.has(label)) this.labelsByWord.add(label, wordsOfLabel(label));
    this.slotsByLabel.remove(
      slot,
      this.labelsBySlot[slot] ? this.labelsBySlot[slot].split('\n') : [],
    );
    this.slotsByLabel.add(slot, labels);
    this.labelsBySlot[slot] = joined;
  }

  remove(slot) {
    this.put(slot, { title: '' });
  }

  /** Does now the work that the next look-up would. */
  settle() {
    this.titles.settle();
    this.labelsByWord.settle();
  }

  /**
   * The slots whose title has every query word at the start of a word, or has the query, run
   * together, starting at a word.
   */
  nameMatches(queryWords) {
    const { algebra } = this;
    const { titles: index, titleBySlot } = this;
    const starting = (text) => index.entriesOf(index.startingWith(text));
    const runTogether = queryWords.join('');
    const matches = [algebra.allOf([...new Set(queryWords)].map(starting))];
    if (queryWords.length > 1) matches.push(starting(runTogether));

    for (const firstWord of index.leading(runTogether)) {
      const rest = runTogether.slice(firstWord.length);
      const nextWords = index.startingWith(rest).concat(index.leading(rest));
      const [withBoth] = algebra.allOf([index.entriesOf([firstWord]), index.entriesOf(nextWords)]);
      matches.push([
        (withBoth ?? []).filter((slot) =>
          startsAtAWord(splitWords(titleBySlot[slot]), runTogether),
        ),
      ]);
    }
    return algebra.anyOf([].concat(...matches));
  }

  /** The slots that loosely match every term of the query, other than those `named`. */
  similarMatches(queryWords, named) {
    const { algebra } = this;
    const matchesByTerm = toTerms(queryWords).map(({ words, synonyms }) =>
      algebra
        .allOf(words.map((word) => this.typedWordMatches(word)))
        .concat(
          ...synonyms.map((phrase) =>
            algebra.allOf(phrase.map((word) => this.synonymMatches(word))),
          ),
        ),
    );
    return algebra.anyOf(algebra.allOf(matchesByTerm), [named]);
  }

  labelledWith(words) {
    return this.slotsByLabel.entriesOf([...new Set(this.labelsByWord.entriesOf(words).flat())]);
  }

  typedWordMatches(word) {
    const titles = this.titles;
    const labels = this.labelsByWord;
    const starting = titles.startingWith(word);
    let titleWords = word.length >= SHORTEST_FRAGMENT ? titles.containing(word) : starting;
    let labelled = word.length >= SHORTEST_LABEL_PREFIX ? labels.startingWith(word) : [];

    if (!starting.some((titleWord) => titles.isUsed(titleWord))) {
      titleWords = titleWords.concat(likelySpellings(word, titles.startingWith(word[0])));
      labelled = labelled.concat(likelySpellings(word, labels.startingWith(word[0])));
      if (word.length > SHORTEST_FRAGMENT) {
        // A wrong first letter: "kraft" for "craft".
        const rest = word.slice(1);
        titleWords = titleWords.concat(
          titles.containing(rest).filter((other) => other.indexOf(rest) <= 1),
        );
      }
    }
    return titles.entriesOf(titleWords).concat(this.labelledWith(labelled));
  }

  /** A synonym counts as a whole word or its plural, or as the end of a compound. */
  synonymMatches(word) {
    const titles = this.titles;
    const forms = [word, `${word}s`];
    const compounds =
      word.length >= SHORTEST_FRAGMENT
        ? titles.containing(word).filter((other) => other !== word && other.endsWith(word))
        : [];
    return titles.entriesOf(forms.concat(compounds)).concat(this.labelledWith(forms));
  }
}
