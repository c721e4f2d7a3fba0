import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { listSourceEntries, PROJECT_DIRECTORY } from './project-directory';

// Parsing finds syntax errors only. It checks no name and no type.
registerDynamicLanguage({ kotlin, swift });

const LANGUAGES = { '.kt': 'kotlin', '.swift': 'swift' };

function listNativeSourcePaths() {
  return listSourceEntries()
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name }) =>
      readdirSync(path.join(PROJECT_DIRECTORY, name), { recursive: true }).map((relativePath) =>
        path.join(name, relativePath),
      ),
    )
    .filter((sourcePath) => path.extname(sourcePath) in LANGUAGES);
}

/** The parser reports unexpected text as an ERROR node and a missing token as an empty leaf. */
function findErrorLines(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

it.each(listNativeSourcePaths())('parses %s', (sourcePath) => {
  const source = readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), 'utf8');

  expect(findErrorLines(parse(LANGUAGES[path.extname(sourcePath)], source).root())).toEqual([]);
});

it.each([
  ['swift', 'func getValue() -> Int { return (1 }'],
  ['swift', 'let value = = 1'],
  ['kotlin', 'fun getValue(): Int { return (1 }'],
  ['kotlin', 'val value = = 1'],
])('finds the error in the %s source "%s"', (language, source) => {
  expect(findErrorLines(parse(language, source).root())).toContain(1);
});
