export * from './common.js';
export * from './discovery.js';
export * from './experience.js';
export * from './curator.js';
export * from './member.js';
