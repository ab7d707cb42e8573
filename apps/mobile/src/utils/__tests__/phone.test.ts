import phoneCases from '@slatebook/contracts/fixtures/phone-numbers.json';

import { formatPhone, normalizePhone } from '../phone';

test.each(phoneCases)(
  'parses "$input" in $region as the server does',
  ({ input, region, expected }) => {
    expect(normalizePhone(input, region)).toBe(expected);
  },
);

test.each(phoneCases.filter(({ expected }) => expected))(
  'parses the display form of $expected back to it in another region',
  ({ expected }) => {
    expect(normalizePhone(formatPhone(expected), 'FR')).toBe(expected);
  },
);
