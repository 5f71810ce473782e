/** More than the longest promise chain between a stand-in and the store. */
const MICROTASK_TURN_COUNT = 200;

/** Lets pending promise callbacks run. It uses no timer, so it works while timers are frozen. */
export function flushPromises(): Promise<void> {
  let chain = Promise.resolve();
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) chain = chain.then();
  return chain;
}
