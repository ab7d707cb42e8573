import { useState } from 'react';

import type { ContactFilters } from '../../api/contacts-api';
import type { ScreenProps } from '../../navigation/route-types';

/** A new `newLeadDays` param replaces all filters, so the list equals the dashboard's count. */
export function useContactFilters(params: ScreenProps<'Contacts'>['route']['params']) {
  const [state, setState] = useState({
    params,
    filters: { newLeadDays: params?.newLeadDays } as ContactFilters,
    resetCount: 0,
  });
  if (params && params !== state.params) {
    setState({
      params,
      filters: { newLeadDays: params.newLeadDays },
      resetCount: state.resetCount + 1,
    });
  }
  const changeFilters = (changes: ContactFilters) =>
    setState((current) => ({ ...current, filters: { ...current.filters, ...changes } }));
  return { filters: state.filters, resetCount: state.resetCount, changeFilters };
}
