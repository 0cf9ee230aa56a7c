import { execFileSync } from "node:child_process";
import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { chooseImport, onboard } from "@/testing/preview/steps";

/** The built preview, used as a person would. */
export class App {
  constructor(page, origin) {
    this.page = page;
    this.origin = origin;
  }

  id = (testID) => this.page.getByTestId(testID).filter({ visible: true });
  button = (name) => this.page.getByRole("button", { name, exact: true });
  field = (label) => this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  tab = (name) => this.page.getByRole("tab", { name }).click();
  open = (path) => this.page.goto(this.origin + path);
  back = () => this.button("Back").click();

  async start(time) {
    await this.page.clock.install({ time: new Date(time) });
    await onboard(this.page, this.origin);
  }

  /** Puts the phone away until then. */
  async returnAt(time) {
    await this.page.clock.setSystemTime(new Date(time));
    await this.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  }

  /** For a test that aims by coordinates, which shift while the sheet is rising. */
  async openSheetToRest() {
    await this.id("log-migraine").click();
    const gapBelowSave = async () => {
      const { y, height } = await this.id("save-attack").boundingBox();
      return Math.round(this.page.viewportSize().height - y - height);
    };
    await expect.poll(gapBelowSave).toBe(16);
  }

  /** Each height at which the sheet is seen during and after an action, and "animation" if any ran. */
  async watchSheet(action) {
    const watch = await this.page.evaluateHandle(() => {
      const watch = { framesLeft: Infinity };
      const look = async () => {
        const seen = new Set();
        while (watch.framesLeft-- > 0) {
          const close = document.querySelector('[aria-label="Close"]');
          const top = close?.checkVisibility({ visibilityProperty: true })
            ? close.getBoundingClientRect().top
            : Infinity;
          if (top < innerHeight) seen.add(top);
          if (document.getAnimations().length > 0) seen.add("animation");
          await new Promise(requestAnimationFrame);
        }
        return [...seen];
      };
      return Object.assign(watch, { seen: look() });
    });
    await action();
    return watch.evaluate((watch) => Object.assign(watch, { framesLeft: 60 }).seen);
  }

  watchSheetOpen = () => this.watchSheet(() => this.id("log-migraine").dispatchEvent("click"));

  async quickLog(severity) {
    await this.id("log-migraine").click();
    await this.id(`severity-${severity}`).click();
    await this.id("save-attack").click();
    await this.id("finish").click();
  }

  /** From Periods. */
  async enterPeriod(first, last) {
    await this.field("First day").fill(first);
    if (last) await this.field("Last day").fill(last);
  }

  /** From Periods. */
  async logPeriod(first, last) {
    await this.enterPeriod(first, last);
    await this.id("save-period").click();
    await expect(this.id("period-saved")).toBeVisible();
  }

  /** From History. */
  async addPastAttack(start, end, severity = 5) {
    await this.id("add-attack").click();
    await this.field("Start").fill(start);
    await this.field("End").fill(end);
    await this.id(`severity-${severity}`).click();
    await this.id("save-details").click();
    await expect(this.id("save-details")).toHaveCount(0);
  }

  async addFirstDose(name) {
    await this.id("add-dose").click();
    await this.field("Name").fill(name);
    await this.id("save-dose").click();
    await expect(this.id("dose")).toBeVisible();
  }

  async import(name, content) {
    await this.open("/settings");
    await chooseImport(this.page, name, content);
    await expect(this.id("import-summary")).toBeInViewport();
  }

  async export() {
    await this.open("/settings");
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.id("export-csv").click(),
    ]);
    return readFile(await download.path());
  }

  /** From Reports: the text of the PDF that the browser prints. */
  async pdfText(format = "A4") {
    await this.id("create-pdf").click();
    await this.page.waitForFunction(() => window.printed);
    const html = await this.page.evaluate(() => [window.printed, (window.printed = null)][0]);
    const paper = await this.page.context().newPage();
    await paper.setContent(html);
    const input = await paper.pdf({ format });
    await paper.close();
    return execFileSync("pdftotext", ["-layout", "-", "-"], { input, encoding: "utf8" }).replace(
      / +/g,
      " ",
    );
  }

  async expectFigures(figures) {
    for (const [name, value] of Object.entries(figures)) {
      await expect(this.id(`stat-${name}`)).toHaveText(value);
    }
  }
}
