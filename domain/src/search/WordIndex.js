const REMEMBERED_FRAGMENTS = 500;
const AFTER_EVERY_LETTER = '\uffff';

/** Which slots use each word, and which words start with or contain some text. */
export class WordIndex {
  constructor() {
    this.slotsByWord = new Map();
    this.sortedWords = [];
    this.unsortedWords = [];
    // One string of all words, as searching it is far quicker than searching each.
    this.allWords = ' ';
    this.wordsByFragment = new Map();
  }

  add(slot, words) {
    for (const word of words) {
      const slots = this.slotsByWord.get(word);
      if (slots) {
        slots.push(slot);
      } else {
        this.slotsByWord.set(word, [slot]);
        this.unsortedWords.push(word);
      }
    }
  }

  remove(slot, words) {
    for (const word of words) {
      const slots = this.slotsByWord.get(word);
      slots[slots.indexOf(slot)] = slots[slots.length - 1];
      slots.pop();
    }
  }

  /** Takes in the words added since the last look-up. */
  settle() {
    const words = this.unsortedWords;
    if (words.length === 0) return;
    if (words.length > 100) this.sortedWords = this.sortedWords.concat(words).sort();
    else for (const word of words) this.sortedWords.splice(this.placeOf(word), 0, word);
    this.allWords += `${words.join(' ')} `;
    this.wordsByFragment.clear();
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

  isUsed(word) {
    return this.slotsByWord.get(word)?.length > 0;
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

  containing(fragment) {
    this.settle();
    if (!this.wordsByFragment.has(fragment)) {
      const { allWords } = this;
      const words = [];
      for (let at = allWords.indexOf(fragment); at !== -1;) {
        const end = allWords.indexOf(' ', at);
        words.push(allWords.slice(allWords.lastIndexOf(' ', at) + 1, end));
        at = allWords.indexOf(fragment, end);
      }
      if (this.wordsByFragment.size === REMEMBERED_FRAGMENTS) this.wordsByFragment.clear();
      this.wordsByFragment.set(fragment, words);
    }
    return this.wordsByFragment.get(fragment);
  }

  /** Adds the slots that use any of `words` to a bit set, and returns it. */
  collect(words, slotSet) {
    for (const word of words) {
      const slots = this.slotsByWord.get(word);
      if (slots) for (let i = 0; i < slots.length; i++) slotSet.add(slots[i]);
    }
    return slotSet;
  }
}
