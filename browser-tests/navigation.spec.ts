import { expect, test } from "./fixtures";

const WAYS_TO_COVER = {
  "another tab": (app) => app.tab("Insights"),
  "a screen on the stack": (app) => app.id("log-period").click(),
  "a screen inside Settings": async (app) => {
    await app.button("Settings").click();
    await app.page.getByRole("button", { name: /^About/ }).click();
  },
};

for (const [name, cover] of Object.entries(WAYS_TO_COVER)) {
  test(`what lies under ${name} is neither seen nor reached by keyboard`, async ({ app }) => {
    await cover(app);
    await expect(app.id("log-migraine")).toHaveCount(0);
    await expect(app.id("calm-mode")).toHaveCount(0);
    for (let stop = 0; stop < 20; stop++) {
      await app.page.keyboard.press("Tab");
      await expect(app.page.locator("[aria-hidden=true] :focus")).toHaveCount(0);
    }
  });
}

test("a screen that comes back is where she left it, and fits the window as it is now", async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 390, height: 560 });
  const reports = app.page.getByRole("button", { name: /^Reports/ });
  await reports.scrollIntoViewIfNeeded();
  const { y } = await reports.boundingBox();
  await reports.click();
  await app.back();
  expect(await reports.boundingBox()).toMatchObject({ y });

  await reports.click();
  await app.page.setViewportSize({ width: 320, height: 480 });
  await app.back();
  await expect(app.id("log-migraine")).toBeInViewport({ ratio: 1 });
});
