import { useCallback } from 'react';
import { create } from 'zustand';

/** Small JSON values that survive a restart, such as toggles and drafts. Cleared on sign-out. */
export const usePreferenceStore = create<Record<string, unknown>>(() => ({}));

/** Setting `undefined` removes the stored value. `defaultValue` must be a stable reference. */
export function usePreference<Value>(
  key: string,
  defaultValue: Value,
): [Value, (value: Value | undefined) => void] {
  const value = usePreferenceStore((state) => state[key] as Value | undefined);
  const setValue = useCallback(
    (nextValue: Value | undefined) => usePreferenceStore.setState({ [key]: nextValue }),
    [key],
  );
  return [value ?? defaultValue, setValue];
}
