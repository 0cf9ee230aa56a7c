import { expect, test } from "./fixtures";

test("the sheet follows the system's Reduce Motion, at launch and when it changes", async ({
  app,
}) => {
  await app.page.emulateMedia({ reducedMotion: "reduce" });
  await app.open("/");
  const places = await app.watchSheetOpen();
  expect(places).toEqual([expect.any(Number)]);

  await app.id("severity-9").click();
  await app.watchSheet(() => app.page.emulateMedia({ reducedMotion: "no-preference" }));
  await expect(app.id("save-attack")).toHaveText("Save severity 9");
  await app.button("Close").click();
  // A sheet that is going to rise waits, unseen, below its place.
  const close = app.page.locator('[aria-label="Close"]');
  const top = () => close.evaluate((button) => button.getBoundingClientRect().top);
  await expect.poll(top).toBe(places[0] + 64);
});

test("the first sheet after Calm Mode is turned on neither rises nor slides as it grows", async ({
  app,
}) => {
  await expect(app.page.getByTestId("save-attack")).toBeAttached();
  await app.button("Settings").click();
  await app.id("calm-mode").click();
  await app.back();
  expect(await app.watchSheetOpen()).toEqual([expect.any(Number)]);
  const showFault = () => app.field("Start").fill("2027-01-01T10:00");
  expect(await app.watchSheet(showFault)).toEqual([expect.any(Number), expect.any(Number)]);
});
