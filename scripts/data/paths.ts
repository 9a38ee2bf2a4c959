import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const RELEASE_ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/data');
export const DEV_ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/assets/data');
export const DOWNLOAD_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/data');
export const SOURCE_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.DATA_SOURCE_DIRECTORY || '../shared/data',
);
