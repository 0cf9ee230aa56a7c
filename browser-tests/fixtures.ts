import { test as base, expect } from "@playwright/test";

import { PHONE } from "@/testing/preview/chromium";
import { servePreview } from "@/testing/preview/serve";

import { App } from "./App";

export { expect };

export const NOW = "2026-04-08T14:00:00+02:00";

/** Every test also fails on an uncaught error, or on a request that leaves the app's origin. */
export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern, even empty
    async ({}, provide) => {
      const { origin, close } = await servePreview();
      await provide(origin);
      close();
    },
    { scope: "worker" },
  ],

  newApp: async ({ browser, origin }, provide) => {
    const [contexts, faults] = [[], []];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      await context.addInitScript(() => {
        window.print = () => (window.top.printed = document.documentElement.outerHTML);
      });
      const requests = [];
      context.on("request", (request) => {
        requests.push(request.url());
        const url = new URL(request.url());
        if (url.protocol !== "data:" && url.origin !== origin) faults.push(url.href);
      });
      const page = await context.newPage();
      page.on("pageerror", (error) => faults.push(error.message));
      return Object.assign(new App(page, origin), { requests });
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },

  app: async ({ newApp }, provide) => {
    const app = await newApp();
    await app.start(NOW);
    await provide(app);
  },
});

export const attacksCsv = (days, more = "") =>
  [
    "startAt,endAt,severity,notes",
    ...days.map((day) => `${day} 09:00,${day} 11:00,6,${more}`),
  ].join("\n");
