import { StackRouter, type StackRouterOptions } from '@react-navigation/native';

/** A stack in which a detail opened from the list replaces the details that are already open. */
export function createListDetailRouter(
  options: StackRouterOptions,
): ReturnType<typeof StackRouter> {
  const stackRouter = StackRouter(options);
  return {
    ...stackRouter,
    getStateForAction(state, action, config) {
      const [listRoute] = state.routes;
      const isFromList = action.type === 'NAVIGATE' && listRoute && action.source === listRoute.key;
      const baseState = isFromList ? { ...state, index: 0, routes: [listRoute] } : state;
      return stackRouter.getStateForAction(baseState, action, config);
    },
  };
}
