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

/** Drives the phone app's browser preview. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly fontScale = 1,
  ) {}

  async launch(options: LaunchOptions = {}) {
    const storage = createMemoryStorage();
    await seedStorage(storage, options.records ?? {});
    const preferences = { hasFinishedOnboarding: !options.isFirstLaunch, language: null };
    for (const [key, value] of Object.entries({ preferences, ...options.storedValues })) {
      await storage.setItem(key, JSON.stringify(value));
    }
    await this.page.addInitScript(
      (pairs) => {
        if (localStorage.length === 0)
          for (const [key, text] of pairs) localStorage.setItem(key, text);
      },
      [...storage.values],
    );
    await this.page.clock.setSystemTime(NOW);

    const query = new URLSearchParams({ billing: options.billingScenario ?? "yearly" });
    query.set("fontScale", String(this.fontScale));
    if (options.apiUrl) query.set("api", options.apiUrl);
    await this.page.goto(`${process.env.PREVIEW_URL}?${query}`, { timeout: 300_000 });
    await expect(this.page.getByRole("heading").first()).toBeVisible({ timeout: 60_000 });
  }

  find(name: Name, role: Parameters<Page["getByRole"]>[0] = "button"): Locator {
    return this.page.getByRole(role, { name }).filter({ visible: true }).last();
  }

  async press(name: Name, role?: Parameters<Page["getByRole"]>[0]) {
    await this.find(name, role).click();
  }

  async openTab(name: "Calculator" | "Orders" | "Workshop" | "Account") {
    await this.page.getByTestId(`tab-${name}`).click();
  }

  async fill(label: string, text: string) {
    await this.page.getByRole("textbox", { name: label, exact: true }).last().fill(text);
  }

  async select(fieldLabel: Name, optionLabel: string) {
    await this.press(fieldLabel, "combobox");
    await this.page.getByTestId(optionLabel).click();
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
