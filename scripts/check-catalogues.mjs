// Fails on a missing or unused key, a placeholder that differs between languages, or a missing plural form.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { JsxLexer } from 'i18next-parser';

const ROOT = path.resolve(import.meta.dirname, '..');
const CATALOGUES = path.join(ROOT, 'src/locale/catalogues');
const PLURAL_FORM = /_(zero|one|two|few|many|other)$/;
// The catalogues that the app loads. The text of system prompts is in plugins/system-words.
const NAMESPACES = readFileSync(path.join(CATALOGUES, 'en/index.js'), 'utf8').match(/\w+(?=\.json)/g);
const faults = [];

const flatten = (node, prefix) =>
  Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`),
  );

/** Each key without its plural form, and the strings of its forms. */
function readCatalogue(language) {
  const files = readdirSync(path.join(CATALOGUES, language)).filter((file) => file.endsWith('.json'));
  const words = new Map();
  for (const file of files) {
    const json = JSON.parse(readFileSync(path.join(CATALOGUES, language, file), 'utf8'));
    for (const [key, text] of flatten(json, `${path.basename(file, '.json')}:`)) {
      const base = key.replace(PLURAL_FORM, '');
      words.set(base, { ...words.get(base), [key.match(PLURAL_FORM)?.[1] ?? 'only']: text });
    }
  }
  return words;
}

const placeholdersIn = (text) => [...new Set(text.match(/{{.+?}}/g))].sort().join(' ');

function compareWithEnglish(language, english) {
  const words = readCatalogue(language);
  const pluralForms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  for (const key of words.keys()) if (!english.has(key)) faults.push(`${language}: ${key} is not in English`);

  for (const [key, englishForms] of english) {
    for (const form of 'only' in englishForms ? ['only'] : pluralForms) {
      const text = words.get(key)?.[form];
      const wanted = placeholdersIn(englishForms[form] ?? englishForms.other ?? '');
      const name = `${language}: ${key}${form === 'only' ? '' : `_${form}`}`;
      if (!text) faults.push(`${name} is missing`);
      else if (placeholdersIn(text) !== wanted) faults.push(`${name} must have the placeholders ${wanted}`);
      else if (
        language === 'fr' &&
        /[^\u00a0\u202f][;?!»]|[^\u00a0\u202f]:(\s|$)|«[^\u00a0\u202f]/.test(text)
      ) {
        faults.push(`${name} lacks a no-break space beside its punctuation`);
      }
    }
  }
}

class KeyLexer extends JsxLexer {
  // It looks there for key prefixes, which we do not use, and crashes on `for (const { a } of b)`.
  variableDeclarationExtractor() {}
}

/** The keys that the code asks for. In a key built from a template, each `${…}` stands for one name. */
function findKeysInCode() {
  const files = readdirSync(path.join(ROOT, 'src'), { recursive: true })
    .map((file) => path.join('src', file))
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file));

  return files.flatMap((file) => {
    const code = readFileSync(path.join(ROOT, file), 'utf8');
    const literal = new KeyLexer().extract(code, file).map(({ key }) => key);
    // The lexer misses a key in a template or a condition.
    const built = [...code.matchAll(/(['`])([a-z]+):((?:[\w.]|\$\{.+?\})+)\1/g)]
      .filter(([, , namespace]) => NAMESPACES.includes(namespace))
      .map(([quoted]) => quoted.slice(1, -1));
    return [...new Set([...literal, ...built])].map((key) => ({ key, file }));
  });
}

/** A key also stands for its contexts (`key_run`) and for what is nested in it. */
const patternOf = (key) => new RegExp(`^${key.replace(/\$\{.+?\}/g, '\\w+').replaceAll('.', '\\.')}([._]|$)`);

function compareWithCode(english) {
  const unused = new Set([...english.keys()].filter((key) => NAMESPACES.includes(key.split(':')[0])));
  for (const { key, file } of findKeysInCode()) {
    const pattern = patternOf(key);
    const found = [...english.keys()].filter((each) => pattern.test(each));
    if (found.length === 0) faults.push(`${file}: ${key} is in no catalogue`);
    found.forEach((each) => unused.delete(each));
  }
  for (const key of unused) faults.push(`${key} is not used`);
}

const english = readCatalogue('en');
const languages = readdirSync(CATALOGUES);
languages.forEach((language) => compareWithEnglish(language, english));
compareWithCode(english);

console.log(faults.join('\n') || `${english.size} keys are whole and used in ${languages.length} languages`);
process.exitCode = faults.length > 0 ? 1 : 0;
