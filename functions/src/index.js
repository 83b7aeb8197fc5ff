export * from './accounts/index.js';
export * from './geocoding/index.js';
export * from './roads/index.js';
export * from './sync/index.js';
export * from './timetable/index.js';
