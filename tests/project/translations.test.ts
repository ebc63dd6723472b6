import { readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { id } from '@/locales/id';
import { th } from '@/locales/th';
import { vi } from '@/locales/vi';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{\w+/g))].sort();
}

const englishMessages = new Map(flattenMessages(en));

describe.each(Object.entries({ es, vi, th, id }))('%s', (language, resources) => {
  const messages = new Map(flattenMessages(resources));

  test('has every English key, with the plural forms of the language', () => {
    const hasSingular = new Intl.PluralRules(language).select(1) === 'one';
    const expectedKeys = [...englishMessages.keys()].filter(
      (key) => hasSingular || !key.endsWith('_one'),
    );

    expect([...messages.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('has no empty message', () => {
    expect([...messages].filter(([, message]) => message.trim() === '')).toEqual([]);
  });

  test('uses the placeholders of the English message', () => {
    const mismatches = [...messages].filter(
      ([key, message]) =>
        listPlaceholders(message).join() !== listPlaceholders(englishMessages.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test('leaves no English sentence untranslated', () => {
    const copiedSentences = [...messages].filter(
      ([key, message]) =>
        message === englishMessages.get(key) && /[a-z]+ [a-z]+ [a-z]+/.test(message),
    );

    expect(copiedSentences).toEqual([]);
  });
});

test('every error code of the server has a message', () => {
  const schema = readFileSync(
    path.join(__dirname, '../../src/lib/api/schema.generated.ts'),
    'utf8',
  );
  const codes = schema.match(/ ErrorCode: (.*);/)[1].match(/\w+/g);

  expect(Object.keys(en.errors)).toEqual(expect.arrayContaining(codes));
});
