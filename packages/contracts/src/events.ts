/** Keep in step with `EventName` in services/api/slatebook/realtime/events.py. */
export type RealtimeEventName =
  | 'activity:changed'
  | 'appointment:changed'
  | 'contact:changed'
  | 'conversation:changed'
  | 'custom-field:changed'
  | 'funnel:changed'
  | 'import:changed'
  | 'media:changed'
  | 'member:changed'
  | 'message:new'
  | 'message:status'
  | 'notification:new'
  | 'notification:read'
  | 'opportunity:changed'
  | 'project:changed'
  | 'resource:changed'
  | 'service:changed'
  | 'template:changed'
  | 'workflow-run:changed'
  | 'workflow:changed'
  | 'workspace:changed';

/** An event carries the record's ID only. The app refetches through the API, which authorizes. */
export interface RealtimeEventPayload {
  id: string;
}
