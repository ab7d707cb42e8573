import { translation } from '../resources';

test('each error code is worded by one feature', () => {
  const codes = Object.values(translation).flatMap((feature) => Object.keys(feature.errors ?? {}));
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(globalThis, 'Intl', { DateTimeFormat: Intl.DateTimeFormat });
  const { i18n } = jest.requireActual('..');
  i18n.addResourceBundle('en', 'test', { day_one: 'day', day_other: 'days' });
  expect([1, 2].map((count) => i18n.t('test:day', { count }))).toEqual(['day', 'days']);
});
