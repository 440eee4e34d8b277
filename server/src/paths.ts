import { fileURLToPath } from 'node:url'

// This file and the bundle in dist/ are both one level below the package root.
export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url))
