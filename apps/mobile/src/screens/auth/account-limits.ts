/** Applies to the name of a user and of a workspace. */
export const MAX_NAME_LENGTH = 100;
