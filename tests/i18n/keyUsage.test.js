import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, traverse } from '@babel/core';

import { MESSAGE_KEYS } from './catalogs';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = [
  'app',
  'components',
  'hooks',
  'i18n',
  'services',
  'stores',
  'utils',
];
/** A namespace, a dot, and further key characters; `*` is an expression. */
const KEY_PATTERN = /^[a-z]\w*\.[\w.*]+$/;

function listSourceFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(name => name.endsWith('.js'))
    .map(name => path.join(ROOT_DIRECTORY, directory, name));
}

function isTranslationArgument(literalPath) {
  const argument = literalPath.parentPath.isConditionalExpression()
    ? literalPath.parentPath
    : literalPath;
  const { callee } = argument.parent;
  return argument.key === 0 && (callee?.property ?? callee)?.name === 't';
}

/** Returns the string and template literals of `file` that can be keys. */
function findKeyReferences(file) {
  const references = [];
  const ast = parseSync(readFileSync(file, 'utf8'), {
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  traverse(ast, {
    'StringLiteral|TemplateLiteral'(literalPath) {
      const { value, quasis } = literalPath.node;
      const text = value ?? quasis.map(part => part.value.raw).join('*');
      if (!KEY_PATTERN.test(text)) return;
      references.push({
        text,
        isTranslated: isTranslationArgument(literalPath),
        pattern: new RegExp(
          `^${text.replaceAll('.', '\\.').replaceAll('*', '.+')}$`
        ),
      });
    },
  });
  return references;
}

const references =
  SOURCE_DIRECTORIES.flatMap(listSourceFiles).flatMap(findKeyReferences);

test('the source refers to every English key', () => {
  const unusedKeys = MESSAGE_KEYS.filter(
    key => !references.some(({ pattern }) => pattern.test(key))
  );
  expect(unusedKeys).toEqual([]);
});

test('every key that the source translates exists in English', () => {
  const missingKeys = references
    .filter(reference => reference.isTranslated)
    .filter(({ pattern }) => !MESSAGE_KEYS.some(key => pattern.test(key)))
    .map(reference => reference.text);
  expect(missingKeys).toEqual([]);
});
