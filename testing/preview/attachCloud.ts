import type { Page } from "@playwright/test";

import { PIPE_CALLS, type PipeCall } from "@/modules/diary-cloud/pipe";
import type { FakeConnection } from "@/testing/cloudKit/FakeConnection";

/**
 * Puts the stand-in where Expo looks for native modules in a web view, so the built preview syncs
 * with it and needs no test hook of its own.
 */
export const attachCloud = async (page: Page, connection: FakeConnection) => {
  const pipe = connection.pipe();
  await page.exposeFunction("callCloud", (call: PipeCall, json: string) => pipe[call](json));
  pipe.addListener(
    "onAccountChanged",
    () => void page.evaluate("dispatchEvent(new Event('onAccountChanged'))"),
  );
  await page.addInitScript(`{
    const DiaryCloud = {
      isConfigured: true,
      addListener: (name, listener) => {
        addEventListener(name, listener);
        return { remove: () => removeEventListener(name, listener) };
      },
      ...Object.fromEntries(${JSON.stringify(PIPE_CALLS)}.map((call) => [call, (json) => callCloud(call, json)])),
    };
    // Only once expo-sqlite starts its worker, or it would look for its own module there too.
    globalThis.Worker = class extends Worker {
      constructor(...args) {
        super(...args);
        globalThis.ExpoDomWebView = {};
        expo.modules.DiaryCloud = DiaryCloud;
      }
    };
  }`);
};
