import path from 'node:path';

// The packed bundle, server/dist/bundle, lies as deep as this file, so one path serves both.
const packageRoot = path.resolve(import.meta.dirname, '../../..');

export const assetPath = (name: string): string => path.join(packageRoot, 'server/assets', name);
export const migrationsDir = path.join(packageRoot, 'server/migrations');
export const defaultModelsDir = path.join(packageRoot, '.cache/models');
export const webAppDir = path.join(packageRoot, 'app/dist/web');
