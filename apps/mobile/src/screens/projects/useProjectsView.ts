import { useCallback, useEffect, useState } from 'react';

import type { BoardFilters } from '../../api/board-api';
import { usePreference } from '../../stores/preference-store';
import type { ListOrdering } from './components/ProjectList';
import { OPEN_FILTER, type ProjectStatus, type StatusFilter } from './project-status';

interface Selection {
  filters: BoardFilters;
  requestedStatus?: ProjectStatus;
  /** Changes when the filters are replaced, to reset the controls that keep their own state. */
  resetCount: number;
}

/** The filters and the view of the projects screen. `params` from another screen replace them. */
export function useProjectsView(params: { status?: ProjectStatus; overdue?: boolean } | undefined) {
  const [isList, setIsList] = usePreference('projects.isList', false);
  const [ordering, setOrdering] = usePreference<ListOrdering>('projects.ordering', 'shootDate');
  const [selection, setSelection] = useState<Selection>({ filters: {}, resetCount: 0 });
  const [listStatus, setListStatus] = useState<StatusFilter>(OPEN_FILTER);

  const replaceFilters = useCallback((filters: BoardFilters, requestedStatus?: ProjectStatus) => {
    setSelection(({ resetCount }) => ({ filters, requestedStatus, resetCount: resetCount + 1 }));
    setListStatus(OPEN_FILTER);
  }, []);

  function changeFilters(changes: BoardFilters): void {
    setSelection(({ filters, resetCount }) => ({
      filters: { ...filters, ...changes },
      resetCount,
    }));
  }

  useEffect(() => {
    if (!params?.status && !params?.overdue) return;
    replaceFilters(params.overdue ? { overdue: true } : {}, params.status);
    // Overdue projects span several columns, so the list shows them best.
    setIsList(!params.status);
    if (params.overdue) setOrdering('dueDate');
  }, [params, replaceFilters, setIsList, setOrdering]);

  return {
    ...selection,
    hasFilters: Object.values(selection.filters).some(Boolean),
    changeFilters,
    clearFilters: () => replaceFilters({}),
    isList,
    setIsList,
    listStatus,
    setListStatus,
    ordering,
    setOrdering,
  };
}

export type ProjectsView = ReturnType<typeof useProjectsView>;
