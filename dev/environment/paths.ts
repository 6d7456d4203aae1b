import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const SEED_DIRECTORY = path.join(PROJECT_ROOT, 'dev/seed');
/** Build output and other files that can be made again. */
export const BUILD_DIRECTORY = path.join(PROJECT_ROOT, 'build');
