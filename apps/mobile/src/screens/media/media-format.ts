const BYTES_PER_MEGABYTE = 1024 * 1024;
const MIN_DISPLAYED_MEGABYTES = 0.1;

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** For example `0:48` or `1:02:03`. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(1, Math.round(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Rounds to one decimal. Only zero bytes give zero. */
export function convertToMegabytes(sizeBytes: number): number {
  const megabytes = Math.round((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10;
  return sizeBytes === 0 ? 0 : Math.max(MIN_DISPLAYED_MEGABYTES, megabytes);
}
