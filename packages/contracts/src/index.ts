export type * from './api.generated';
export type * from './events';
