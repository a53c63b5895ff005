export * from './common.js';
export * from './experience.js';
