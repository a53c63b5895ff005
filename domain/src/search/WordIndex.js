const GRAM_LENGTH = 3;
const NONE = [];
const AFTER_EVERY_LETTER = '\uffff';

function gramsOf(word) {
  const grams = new Set();
  for (let at = 0; at + GRAM_LENGTH <= word.length; at++)
    grams.add(word.slice(at, at + GRAM_LENGTH));
  return grams;
}

/** Which entries, such as slots, use each word, and which words start with or contain some text. */
export class WordIndex {
  constructor() {
    this.entriesByWord = new Map();
    this.sortedWords = [];
    this.unsortedWords = [];
    this.wordsByGram = new Map();
  }

  add(entry, words) {
    for (const word of words) {
      const entries = this.entriesByWord.get(word);
      if (entries) {
        entries.push(entry);
      } else {
        this.entriesByWord.set(word, [entry]);
        this.unsortedWords.push(word);
      }
    }
  }

  remove(entry, words) {
    for (const word of words) {
      const entries = this.entriesByWord.get(word);
      entries[entries.indexOf(entry)] = entries[entries.length - 1];
      entries.pop();
    }
  }

  /** Takes in the words added since the last look-up. */
  settle() {
    const words = this.unsortedWords;
    if (words.length === 0) return;
    if (words.length > 100) this.sortedWords = this.sortedWords.concat(words).sort();
    else for (const word of words) this.sortedWords.splice(this.placeOf(word), 0, word);
    for (const word of words) {
      for (const gram of gramsOf(word)) {
        if (!this.wordsByGram.has(gram)) this.wordsByGram.set(gram, []);
        this.wordsByGram.get(gram).push(word);
      }
    }
    this.unsortedWords = [];
  }

  placeOf(word) {
    let low = 0;
    let high = this.sortedWords.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.sortedWords[middle] < word) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  has(word) {
    return this.entriesByWord.has(word);
  }

  isUsed(word) {
    return this.entriesByWord.get(word)?.length > 0;
  }

  startingWith(prefix) {
    this.settle();
    return this.sortedWords.slice(this.placeOf(prefix), this.placeOf(prefix + AFTER_EVERY_LETTER));
  }

  /** The words that `text` starts with and goes on after. */
  leading(text) {
    const words = [];
    for (let length = 1; length < text.length; length++) {
      if (this.isUsed(text.slice(0, length))) words.push(text.slice(0, length));
    }
    return words;
  }

  /** For a fragment of three letters or more. Only the words that share its rarest three are read. */
  containing(fragment) {
    this.settle();
    const sharing = [...gramsOf(fragment)].map((gram) => this.wordsByGram.get(gram) ?? NONE);
    return sharing
      .reduce((fewest, words) => (words.length < fewest.length ? words : fewest))
      .filter((word) => word.includes(fragment));
  }

  /** For each of `words`, the entries that use it. */
  entriesOf(words) {
    return words.map((word) => this.entriesByWord.get(word) ?? NONE);
  }
}
