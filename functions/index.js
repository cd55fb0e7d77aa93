export * from './account/index.js';
export * from './circle/index.js';
export * from './community/index.js';
