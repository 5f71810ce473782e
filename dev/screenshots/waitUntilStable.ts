const STABLE_FRAME_COUNT = 6;
/** A screen with an endless animation never becomes stable. */
const TIMEOUT_MS = 2500;

/** Resolves when the document has not changed for several frames, or after `TIMEOUT_MS`. */
export async function waitUntilStable(): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  while (stableFrameCount < STABLE_FRAME_COUNT && performance.now() < deadline) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}
