import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

/** The stack applies these actions to its top screen, whichever screen sent them. */
const CLOSING_ACTION_TYPES = ['GO_BACK', 'POP_TO', 'REPLACE'];

/**
 * Lets only the top screen close itself. Otherwise the second tap of a double tap, or a response
 * that arrives after its screen was closed, would close the screen below.
 */
export function ignoreStaleActions<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const isStale =
        CLOSING_ACTION_TYPES.includes(action.type) &&
        action.source !== undefined &&
        action.source !== state.routes[state.index]?.key;
      return isStale ? state : router.getStateForAction(state, action, options);
    },
  };
}
