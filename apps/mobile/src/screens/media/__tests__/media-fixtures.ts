export function buildMediaAsset(overrides = {}) {
  return {
    id: 'asset-1',
    mime: 'video/mp4',
    status: 'ready',
    isProcessing: false,
    errorCode: '',
    sizeBytes: 20 * 1024 * 1024,
    durationSec: 48,
    width: 1920,
    height: 1080,
    url: 'https://api.test/video?signature=1',
    posterUrl: 'https://api.test/poster?signature=1',
    ...overrides,
  };
}
