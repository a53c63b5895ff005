export * from './distance.js';
export * from './search/words.js';
export * from './taxonomy.js';
