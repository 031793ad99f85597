// Turns a function of the current session into a thunk creator.
import { ApiError } from '../services/ApiError.js';

/** `createSessionThunk(operation)(...args)` is a thunk that resolves to `operation(session, ...args)`. */
export function createSessionThunk(operation) {
  return (...args) =>
    async (dispatch, getState, { runtime }) => {
      if (!runtime.session) throw new ApiError('unauthenticated', 'No user is signed in');
      return operation(runtime.session, ...args);
    };
}
