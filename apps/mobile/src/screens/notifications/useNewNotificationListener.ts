import type { Notification } from '@slatebook/contracts';
import { useEffect, useRef, useState } from 'react';

import { useNotificationSummary } from '../../api/notifications-api';

/** Calls `listener` for each unread notification that is newer than all earlier responses. */
export function useNewNotificationListener(listener: (notification: Notification) => void): void {
  const { data, dataUpdatedAt } = useNotificationSummary();
  const [mountedAt] = useState(Date.now);
  const latestTimestampRef = useRef<number | null>(null);
  // Data restored from storage is no baseline: it lacks what arrived while the app was closed.
  const page = dataUpdatedAt >= mountedAt ? data : undefined;

  useEffect(() => {
    if (!page) return;
    const [newest] = page.results;
    const timestamp = newest ? Date.parse(newest.createdAt) : 0;
    const previousTimestamp = latestTimestampRef.current ?? timestamp;
    latestTimestampRef.current = Math.max(timestamp, previousTimestamp);
    if (newest && !newest.readAt && timestamp > previousTimestamp) listener(newest);
  }, [page, listener]);
}
