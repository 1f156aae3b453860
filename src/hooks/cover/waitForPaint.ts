import { yieldToEventLoop } from '../../crypto/yieldToEventLoop';

/** Skia blocks the JavaScript thread, so a spinner must be on screen before a long call starts. */
export async function waitForPaint(): Promise<void> {
  await new Promise((resolve) => requestAnimationFrame(resolve));
  await yieldToEventLoop();
}
