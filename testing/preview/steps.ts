import type { Page } from "@playwright/test";

export const onboard = async (page: Page, origin = "") => {
  await page.goto(`${origin}/`);
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-finish").click();
  await page.getByTestId("month-line").waitFor();
};

/** From Settings. */
export const openImport = async (page: Page) => {
  const choosing = page.waitForEvent("filechooser");
  await page.getByTestId("import-csv").click();
  return choosing;
};

/** Resolves once the file has been handed over. */
export const chooseImport = async (page: Page, name: string, content: string | Uint8Array) => {
  const chooser = await openImport(page);
  await chooser.setFiles({
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(content),
  });
};
