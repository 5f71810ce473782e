import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

/**
 * `createSelector` with a bounded cache. The default cache keeps a result for every primitive input
 * that it has seen, so a selector that takes the time would retain a list of offers each minute.
 */
export const createBoundedSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 4 },
});
