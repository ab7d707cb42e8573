export interface MoneyFormat {
  locale: string;
  currency: string;
  /** The number of minor-unit digits: 2 for GBP, 0 for JPY, 3 for KWD. */
  digits: number;
}

const MAX_MONEY_MINOR = 1e12;

export function getDecimalSeparator(locale: string): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Returns the minor units of a typed amount, or null if it is not an amount in the currency. */
export function parseMoney(text: string, { locale, digits }: MoneyFormat): number | null {
  const decimalSeparator = getDecimalSeparator(locale);
  const [whole = '', fraction = '', ...extraParts] = text.trim().split(decimalSeparator);
  // A separator counts as grouping only where it leaves a final group of three digits.
  const isValidWhole = /^(\d*|[1-9]\d{0,2}([.,'’\s]\d{2,3})*[.,'’\s]\d{3})$/.test(whole);
  const isValidFraction = /^\d*$/.test(fraction) && fraction.length <= digits;
  if (!isValidWhole || !isValidFraction || extraParts.length > 0 || !(whole || fraction))
    return null;
  const minor = Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0'));
  return minor <= MAX_MONEY_MINOR ? minor : null;
}

/** Returns the text of an amount as `parseMoney` reads it. */
export function formatMoneyInput(minor: number, { locale, digits }: MoneyFormat): string {
  const scale = 10 ** digits;
  const whole = String(Math.floor(minor / scale));
  const fraction = String(minor % scale).padStart(digits, '0');
  return minor % scale === 0 ? whole : `${whole}${getDecimalSeparator(locale)}${fraction}`;
}

/** Returns a function that formats minor units, without decimals for whole amounts. */
export function createMoneyFormatter({ locale, currency, digits }: MoneyFormat) {
  const createFormat = (fractionDigits: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const wholeFormat = createFormat(0);
  const fractionFormat = createFormat(digits);
  const scale = 10 ** digits;
  return (minor: number): string =>
    (minor % scale === 0 ? wholeFormat : fractionFormat).format(minor / scale);
}
