import type JSZip from "jszip";

import { yieldToScreen } from "@/utils/yieldToScreen";

/**
 * Pauses a stream for the screen after every so many bytes. JSZip's own pauses use `setImmediate`,
 * which on a phone is a microtask and lets nothing else run. Returns a way to stop it for good.
 */
export const paceZipStream = (
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  bytesPerStep: number,
) => {
  let bytes = 0;
  let isStopped = false;
  const resume = () => {
    bytes = 0;
    if (!isStopped) stream.resume();
  };
  stream.on("data", (chunk) => {
    // Chunks that were already on their way still arrive after the pause.
    const isPaused = bytes >= bytesPerStep;
    bytes += chunk.length;
    if (isPaused || bytes < bytesPerStep) return;
    stream.pause();
    void yieldToScreen().then(resume);
  });
  return () => {
    isStopped = true;
    stream.pause();
  };
};
