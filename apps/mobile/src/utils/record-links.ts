export interface RecordLink {
  /** For example `contacts`. */
  collection: string;
  recordId: string;
  workspaceId?: string;
}

const LINK_PATTERN = /^slatebook:\/\/([a-z-]+)\/([0-9a-f-]{36})(?:\?workspace=([0-9a-f-]{36}))?$/;

export function buildRecordLink({
  collection,
  recordId,
  workspaceId,
}: Required<RecordLink>): string {
  return `slatebook://${collection}/${recordId}?workspace=${workspaceId}`;
}

export function parseRecordLink(url: string): RecordLink | null {
  const [, collection, recordId, workspaceId] = LINK_PATTERN.exec(url) ?? [];
  return collection && recordId ? { collection, recordId, workspaceId } : null;
}
