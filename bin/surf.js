#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { runOnBundledNode } from './node.js';

// A checkout runs its TypeScript as it is. Node will not do that under node_modules, so the package holds a bundle.
const entries = ['../server/src/main.ts', '../server/dist/bundle/main.js'].map((entry) =>
  fileURLToPath(new URL(entry, import.meta.url)),
);
runOnBundledNode(entries.find(existsSync), process.argv.slice(2));
