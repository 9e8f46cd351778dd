import { fileURLToPath } from 'node:url';

// This file and the bundle (dist/server/main.js) both sit two folders below the project's root.
const inProject = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = inProject('server/migrations');
export const WEB_BUILD_DIR = inProject('dist/web');
