import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import type { Phone } from "../support/phone";

/** Checks the pinned price bar of the calculator or of the order form. */
export async function expectPrice(phone: Phone, price: string) {
  const priceText = phone.page.getByTestId("summary-price").filter({ visible: true }).last();
  await expect(priceText).toHaveText(price);
}

/** Checks rows that show a label and a value, such as `{ Material: "$2.00" }`. */
export async function expectRows(phone: Phone, valueByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await expect(phone.find(`${label}: ${value}`, "group")).toBeVisible();
  }
}

export async function importFile(phone: Phone, fileName: string, content: Uint8Array) {
  await phone.pickFile("Import a file", fileName, content);
  await expect(phone.find("Use these values")).toBeVisible();
}

export async function saveAsOrder(phone: Phone, clientName: string) {
  await phone.press("Save as order");
  await phone.fill("Client", clientName);
  await phone.press(/^Save$/);
}

export async function openOrder(phone: Phone, title: string) {
  await phone.openTab("Orders");
  await phone.press(title);
}

/** Presses a button that opens the share sheet, for which the preview downloads the file. */
export async function shareFile(phone: Phone, buttonName: string) {
  const downloading = phone.page.waitForEvent("download");
  await phone.press(buttonName);
  const download = await downloading;
  const text = await readFile(await download.path(), "utf8");
  return { fileName: download.suggestedFilename(), text };
}

/** Shares the quote of the open order. In the preview its content is HTML. */
export async function shareQuote(phone: Phone) {
  await phone.press("PDF quote");
  return shareFile(phone, "Share");
}
