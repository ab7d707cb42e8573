import { createMoneySchema } from '../MoneyField';

test.each([
  ['JPY', 0, 'Enter a whole amount, like 1250.'],
  ['GBP', 2, 'Enter an amount like 1250.50.'],
])('the error for too many decimals in %s gives an example', (currency, digits, expected) => {
  const { error } = createMoneySchema({ locale: 'en-GB', currency, digits }).safeParse('1.005');
  expect(error.issues[0].message).toBe(expected);
});
