import path from "node:path";

import type { RecordLists } from "@layerworth/core/records/collections";
import { NOW } from "@layerworth/core/test/builders";
import { createMemoryStorage } from "@layerworth/core/test/memory-storage";
import { seedStorage } from "@layerworth/core/test/seed-storage";
import { expect, type Locator, type Page } from "@playwright/test";

import type { BillingScenario } from "../../dev/fakeBilling";

export interface LaunchOptions {
  records?: Partial<RecordLists>;
  billingScenario?: BillingScenario;
  isFirstLaunch?: boolean;
  /** Further values for the storage, by key. */
  storedValues?: Record<string, unknown>;
  apiUrl?: string;
}

type Name = string | RegExp;

/** Returns the [key, value] pairs that the app's storage holds at launch. */
export async function listStoredPairs(options: LaunchOptions) {
  const storage = createMemoryStorage();
  await seedStorage(storage, options.records ?? {});
  const preferences = { hasFinishedOnboarding: !options.isFirstLaunch, language: null };
  for (const [key, value] of Object.entries({ preferences, ...options.storedValues })) {
    await storage.setItem(key, JSON.stringify(value));
  }
  return [...storage.values];
}

/** Drives the phone app's browser preview. */
export class Phone {
  /** Typing and system pickers do not count. */
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly previewUrl: string,
    private readonly fontScale = 1,
  ) {}

  async launch(options: LaunchOptions = {}) {
    await this.page.addInitScript(
      (pairs) => {
        if (localStorage.length === 0)
          for (const [key, text] of pairs) localStorage.setItem(key, text);
      },
      await listStoredPairs(options),
    );
    await this.page.clock.setSystemTime(NOW);

    const query = new URLSearchParams({ billing: options.billingScenario ?? "yearly" });
    query.set("fontScale", String(this.fontScale));
    if (options.apiUrl) query.set("api", options.apiUrl);
    await this.page.goto(`${this.previewUrl}?${query}`, { timeout: 300_000 });
    await expect(this.page.getByRole("heading").first()).toBeVisible({ timeout: 60_000 });
  }

  /** Starts the app again on the data that it has stored. */
  async restart() {
    await this.page.reload();
    await expect(this.page.getByRole("heading").first()).toBeVisible({ timeout: 60_000 });
  }

  find(name: Name, role: Parameters<Page["getByRole"]>[0] = "button"): Locator {
    return this.page.getByRole(role, { name }).filter({ visible: true }).last();
  }

  async tap(locator: Locator) {
    this.tapCount += 1;
    await locator.click();
  }

  async press(name: Name, role?: Parameters<Page["getByRole"]>[0]) {
    await this.tap(this.find(name, role));
  }

  async openTab(name: "Calculator" | "Orders" | "Workshop" | "Account") {
    await this.tap(this.page.getByTestId(`tab-${name}`));
  }

  findField(label: string): Locator {
    return this.page.getByRole("textbox", { name: label, exact: true }).last();
  }

  async fill(label: string, text: string) {
    await this.findField(label).fill(text);
  }

  async select(fieldLabel: Name, optionLabel: string) {
    await this.press(fieldLabel, "combobox");
    await this.tap(this.page.getByTestId(optionLabel));
  }

  /** Presses the button that opens the file picker, and picks a file with this content. */
  async pickFile(buttonName: Name, fileName: string, content: string | Uint8Array) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.press(buttonName);
    const file = {
      name: fileName,
      mimeType: "application/octet-stream",
      buffer: Buffer.from(content),
    };
    await (await chooser).setFiles(file);
  }
}

export const SCREENSHOT_DIRECTORY = path.join(__dirname, "../../output/screenshots");
