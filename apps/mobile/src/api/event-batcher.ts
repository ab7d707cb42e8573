const BATCH_INTERVAL_MS = 300;
const COALESCE_DELAY_MS = 20;

interface EventBatcher<Name> {
  add(name: Name): void;
  cancel(): void;
}

/** Delivers an isolated event almost at once, and a burst in one batch per interval. */
export function createEventBatcher<Name>(handleBatch: (names: Name[]) => void): EventBatcher<Name> {
  const pendingNames = new Set<Name>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    timer = undefined;
    if (pendingNames.size === 0) return;
    const names = [...pendingNames];
    pendingNames.clear();
    timer = setTimeout(flush, BATCH_INTERVAL_MS);
    handleBatch(names);
  }

  return {
    add(name) {
      pendingNames.add(name);
      timer ??= setTimeout(flush, COALESCE_DELAY_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
