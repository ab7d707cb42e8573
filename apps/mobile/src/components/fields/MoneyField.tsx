import type { FieldValues } from 'react-hook-form';
import { z } from 'zod/mini';

import { useFormatters } from '../../hooks/useFormatters';
import { i18n } from '../../i18n';
import { formatMoneyInput, parseMoney, type MoneyFormat } from '../../utils/money';
import { FormTextField, type FormTextFieldProps } from './TextField';

const EXAMPLE_MINOR = 125050;

/** Parses the field's text to minor units. An empty field is zero. */
export function createMoneySchema(format: MoneyFormat) {
  const message =
    format.digits === 0
      ? i18n.t('common.errors.invalid_whole_money')
      : i18n.t('common.errors.invalid_money', { example: formatMoneyInput(EXAMPLE_MINOR, format) });
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => (text.trim() ? parseMoney(text, format) : 0)),
    ),
    z.number(message),
  );
}

/** Holds the typed text. Validate it with `createMoneySchema`. */
export function FormMoneyField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { currency, digits } = useFormatters().moneyFormat;
  return (
    <FormTextField
      inputMode={digits === 0 ? 'numeric' : 'decimal'}
      maxLength={20}
      placeholder="0"
      suffix={currency}
      {...props}
    />
  );
}
