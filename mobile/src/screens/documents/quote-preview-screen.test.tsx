import { createHash } from "node:crypto";

import { buildProfile } from "@layerworth/core/test/builders";
import { buildStudioProfile } from "@layerworth/core/test/document-samples";
import { buildPngLogo } from "@layerworth/core/test/logo-images";
import { openDocument, readShownDocument, SAMPLE_ORDER } from "@test/document-helpers";
import { fillField, press, returnToForeground } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { EMAIL, renderSignedInApp } from "@test/sync-helpers";
import { screen, waitFor } from "@testing-library/react-native";
import QRCode from "qrcode";

import type { BillingScenario } from "../../../../dev/fakeBilling";

const LOGO = buildPngLogo();
const LOGO_HASH = createHash("sha256").update(LOGO).digest("hex");
const LOGO_DATA_URL = `data:image/png;base64,${Buffer.from(LOGO).toString("base64")}`;
const PROFILE = buildStudioProfile({ logoHash: LOGO_HASH });
const WATERMARK = "Made with the free version of Layerworth";

async function openQuote(billingScenario: BillingScenario, profile = PROFILE) {
  const { services } = await renderApp({
    billingScenario,
    records: { profile: [profile], orders: [SAMPLE_ORDER] },
    prepare: ({ logoStore }) => logoStore.saveLogo(LOGO),
  });
  await openDocument("PDF quote");
  return { services, quote: await readShownDocument(services) };
}

it("acceptance 8: shares a PDF with logo, tax ID, warranty, lead time and QR code, and no watermark", async () => {
  const paymentUrl = "https://pay.example.com/northgate?amount=90.51&ref=0042";
  const { services, quote } = await openQuote("lifetime");

  await press("Share");

  expect(services.shareService.shareFile).toHaveBeenCalledWith({
    fileName: "Quote-0042-Harbour-Cafe.pdf",
    mimeType: "application/pdf",
    content: { uri: quote.uri },
  });
  expect(quote.html).toContain(LOGO_DATA_URL);
  expect(quote.text).toContain("Tax ID: GB 123 4567 89");
  expect(quote.text).toContain(PROFILE.warrantyText);
  expect(quote.text).toContain("Lead time 5 days");
  expect(quote.html).toContain(await QRCode.toString(paymentUrl, { type: "svg", margin: 0 }));
  expect(quote.html).not.toMatch(/watermark|Layerworth/);
});

it("renders the PDF once, after the logo has loaded", async () => {
  const { services } = await openQuote("lifetime");

  expect(services.printService.renderPdf).toHaveBeenCalledTimes(1);
});

it("dates the quote today", async () => {
  const { services } = await openQuote("lifetime");
  services.clock.now = new Date(2027, 3, 1, 12);

  await returnToForeground();

  const { text } = await readShownDocument(services);
  expect(text).toContain("Date Apr 1, 2027 Valid until Apr 15, 2027");
});

it("shares a watermarked PDF on the free tier", async () => {
  const { services, quote } = await openQuote("free");

  await press("Share");

  expect(quote.text).toContain(WATERMARK);
  expect(services.shareService.shareFile).toHaveBeenCalledTimes(1);
});

it("removes the watermark after a purchase on the paywall", async () => {
  const { services } = await openQuote("free");

  await press(/Remove the watermark/);
  await screen.findByText("Send quotes with no watermark");
  await press("Continue with Yearly");

  expect((await readShownDocument(services)).text).not.toContain(WATERMARK);
});

it("writes the quote in the client's language", async () => {
  const { services } = await openQuote("lifetime");

  await press("Language of the quote");
  await press("Deutsch", "radio");

  expect((await readShownDocument(services)).text).toContain("Gesamt 181,02 €");
});

it("leads from a quote without a sender to the profile, and shows the saved name", async () => {
  const { services } = await openQuote("lifetime", buildProfile());

  await press(/Put your name on it/);
  await fillField("Business name", "Northgate Print Studio");
  await press("Save");

  expect((await readShownDocument(services)).text).toContain("Northgate Print Studio");
  expect(screen.queryByText("Put your name on it")).toBeNull();
});

it("warns when the logo is not on this phone", async () => {
  const { quote } = await openQuote("lifetime", buildStudioProfile({ logoHash: "0".repeat(64) }));

  expect(screen.getByText("This quote lacks your logo")).toBeVisible();
  expect(quote.html).not.toContain("<img");
});

it("adds the logo once a sync has downloaded it", async () => {
  const records = { profile: [PROFILE], orders: [SAMPLE_ORDER] };
  const { services, server } = await renderSignedInApp({ records, billingScenario: "lifetime" });
  await openDocument("PDF quote");
  await screen.findByText("This quote lacks your logo");
  server.getAccount(EMAIL).logo = { bytes: LOGO, hash: LOGO_HASH };

  await returnToForeground();

  await waitFor(() =>
    expect(services.printService.renderPdf).toHaveBeenLastCalledWith(
      expect.stringContaining(LOGO_DATA_URL),
    ),
  );
  expect(screen.queryByText("This quote lacks your logo")).toBeNull();
});

it("says so when a sync deletes the order", async () => {
  const { server } = await renderSignedInApp({ records: { orders: [SAMPLE_ORDER] } });
  await openDocument("PDF quote");
  const tombstone = { ...SAMPLE_ORDER, deleted: true, updatedAt: "2027-03-16T00:00:00.000Z" };
  server.getAccount(EMAIL).storeRecord("orders", tombstone);

  await returnToForeground();

  expect(await screen.findByRole("heading", { name: /deleted/ })).toBeVisible();
  expect(screen.queryByRole("button", { name: "Share" })).toBeNull();
});
