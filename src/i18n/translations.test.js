import openApi from '../../server/openapi.json';
import en from './en.json';
import hi from './hi.json';
import nativeEn from './native/en.json';
import nativeHi from './native/hi.json';

const { schemas } = openApi.components;

/** Returns a [dotted key, text] pair for each text. */
function listTexts(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listKeys(translations) {
  return listTexts(translations)
    .map(([key]) => key)
    .sort();
}

/** Omits the count of a singular text, which a language may spell out ("Due yesterday"). */
function listPlaceholders(translations) {
  return listTexts(translations)
    .flatMap(([key, text]) =>
      (text.match(/{{.*?}}/g) ?? []).map((placeholder) => `${key} ${placeholder}`),
    )
    .filter((entry) => !entry.includes('_one {{count'))
    .sort();
}

test('both languages have the same keys', () => {
  expect(listKeys(hi)).toEqual(listKeys(en));
});

test('both languages have the same placeholders', () => {
  expect(listPlaceholders(hi)).toEqual(listPlaceholders(en));
});

test('both languages have the same permission texts', () => {
  expect(listKeys(nativeHi)).toEqual(listKeys(nativeEn));
});

test('every singular text has a plural', () => {
  const keys = listKeys(en);
  const pluralKeys = keys
    .filter((key) => key.endsWith('_one'))
    .map((key) => key.replace(/one$/, 'other'));

  expect(pluralKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test.each([
  ['ErrorCode', 'errors'],
  ['FieldErrorCode', 'fieldErrors'],
  ['FlagReason', 'flagReasons'],
  ['OrderStatus', 'orders.status'],
  ['OrderStatus', 'orders.nextStep.dealer'],
  ['OrderStatus', 'orders.nextStep.requester'],
  ['RedemptionStatus', 'redemptions.states'],
  ['Tier', 'tiers'],
])('every %s of the API has a text under "%s"', (schemaName, prefix) => {
  const keys = listKeys(en).map((key) => key.replace(/_other$/, ''));

  const untranslatedValues = schemas[schemaName].enum.filter(
    (value) => !keys.includes(`${prefix}.${value}`),
  );

  expect(untranslatedValues).toEqual([]);
});
