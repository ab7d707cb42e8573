import { useMemo } from 'react';

import { i18n } from '../i18n';
import { usePlatformServices } from '../services/platform-services';
import { countDaysBetween, formatDateKey, formatTime, getDateKey } from '../utils/dates';
import type { DateKey, DateStyle, Instant } from '../utils/dates';
import { createMoneyFormatter, type MoneyFormat } from '../utils/money';
import { useMembership } from './useMembership';

const RELATIVE_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

function createFormatters(moneyFormat: MoneyFormat, memberTimezone: string) {
  const { locale } = moneyFormat;

  function formatRelativeDate(date: DateKey, style: DateStyle, timezone = memberTimezone): string {
    const name = RELATIVE_DAYS[countDaysBetween(getDateKey(Date.now(), timezone), date)];
    return name ? i18n.t(`common.dates.${name}`) : formatDateKey(date, style, locale);
  }

  return {
    moneyFormat,
    formatMoney: createMoneyFormatter(moneyFormat),
    formatDate: (date: DateKey, style: DateStyle = 'short') => formatDateKey(date, style, locale),
    /** "Today", "Yesterday", "Tomorrow" or the date. */
    formatRelativeDate,
    formatTime: (instant: Instant, timezone = memberTimezone) =>
      formatTime(instant, timezone, locale),
    /** For example "Today, 09:12" or "12 Jun, 09:12". */
    formatDateTime: (instant: Instant, timezone = memberTimezone) => {
      const date = formatRelativeDate(getDateKey(instant, timezone), 'short', timezone);
      return `${date}, ${formatTime(instant, timezone, locale)}`;
    },
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

// One instance serves all list rows: each holds Intl objects that are slow to construct.
const formatterCache = new Map<string, Formatters>();

/** Formats in the device's locale, the workspace's currency and the member's timezone. */
export function useFormatters(): Formatters {
  const { device } = usePlatformServices();
  const { timezone, workspace } = useMembership();
  const { currency, currencyDigits: digits } = workspace;
  return useMemo(() => {
    const locale = device.getLocale();
    const cacheKey = `${locale}:${currency}:${timezone}`;
    const formatters =
      formatterCache.get(cacheKey) ?? createFormatters({ locale, currency, digits }, timezone);
    formatterCache.set(cacheKey, formatters);
    return formatters;
  }, [device, currency, digits, timezone]);
}
