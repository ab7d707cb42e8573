/** Unique per sender, not secret: Hermes has no cryptographic random source. */
export function createIdempotencyKey(): string {
  const createRandomPart = () => Math.random().toString(36).slice(2);
  return `${Date.now().toString(36)}-${createRandomPart()}${createRandomPart()}`;
}
