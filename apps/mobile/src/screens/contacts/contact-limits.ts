export const MAX_TAG_COUNT = 30;
export const MAX_TAG_LENGTH = 50;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_CUSTOM_TEXT_LENGTH = 2000;
export const MAX_CUSTOM_NUMBER = 1e15;
