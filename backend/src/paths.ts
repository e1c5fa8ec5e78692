import { fileURLToPath } from 'node:url';

// This file and the bundle in `backend/dist` lie equally deep, so the paths hold for both.
const inPackage = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inPackage('backend/migrations');
export const BUILT_WEB_DIR = inPackage('frontend/dist');
