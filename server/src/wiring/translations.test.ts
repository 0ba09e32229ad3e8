import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const root = path.resolve(import.meta.dirname, '../../..');
const JAPANESE = /[\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Han}]/u;
/** Names and units that Japanese writes in Latin letters too. */
const KEPT = /Surf Clips|Apple|Google|Stripe|Wi-Fi|\b(?:[A-Z]{2,}|fps|kt|km|px)\b/g;

function wordsIn(node: ts.Node): string {
  if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node)) return node.text;
  return ts.isTypeNode(node) ? '' : node.getChildren().map(wordsIn).join(' ');
}

/** The entries of a table, however deep. A function is one entry, and a computed value none. */
function entriesOf(node: ts.Node): ts.Node[] {
  if (ts.isCallExpression(node)) return [];
  if (ts.isSatisfiesExpression(node)) return entriesOf(node.expression);
  if (ts.isPropertyAssignment(node)) return entriesOf(node.initializer);
  if (ts.isObjectLiteralExpression(node)) return node.properties.flatMap(entriesOf);
  return ts.isArrayLiteralExpression(node) ? node.elements.flatMap(entriesOf) : [node];
}

/** Every entry under a `ja` key. They are read from the source, since many are functions of typed values. */
function japaneseEntries(file: string, code: string): ts.Node[] {
  const search = (node: ts.Node): ts.Node[] => {
    const key = ts.isPropertyAssignment(node) && node.name.getText();
    if (key === 'en') return [];
    return key === 'ja' ? entriesOf(node) : node.getChildren().flatMap(search);
  };
  return search(ts.createSourceFile(file, code, ts.ScriptTarget.Latest, true));
}

function isUntranslated(entry: ts.Node): boolean {
  const words = wordsIn(entry);
  if (ts.isStringLiteralLike(entry) && words.trim() === '') return true;
  return !JAPANESE.test(words) && /[a-z]{2}/i.test(words.replace(KEPT, ''));
}

const untranslated = (entries: ts.Node[]): string[] =>
  entries.filter(isUntranslated).map((entry) => `${entry.getSourceFile().fileName}: ${entry.getText()}`);

test('an empty or English entry is noticed', () => {
  const table = "x({ ja: { a: '', b: { c: 'Save' }, d: (n) => `${n} clips`, e: (n) => `${n}本`, f: 'kt' } })";
  expect(untranslated(japaneseEntries('t.ts', table))).toEqual([
    "t.ts: ''",
    "t.ts: 'Save'",
    't.ts: (n) => `${n} clips`',
  ]);
});

// The types already make each Japanese table as long as its English one.
test('no Japanese entry of the app or the server is empty or left in English', () => {
  const entries = globSync('{app,core,server}/src/**/*.{ts,tsx}', { cwd: root })
    .filter((file) => !file.includes('.test.'))
    .flatMap((file) => {
      const code = readFileSync(path.join(root, file), 'utf8');
      return code.includes('ja:') ? japaneseEntries(file, code) : [];
    });
  expect(entries.length).toBeGreaterThan(500);
  expect(untranslated(entries)).toEqual([]);
});
