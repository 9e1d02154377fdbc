import { buildProfile } from "@layerworth/core/test/builders";
import { buildJpegLogo, buildPngLogo } from "@layerworth/core/test/logo-images";
import { getProfile } from "@layerworth/core/workshop/business-profile";
import { MAX_LOGO_BYTES } from "@layerworth/core/workshop/logo";
import { silenceNextWarning } from "@test/document-helpers";
import { fillField, openTab, press } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { screen } from "@testing-library/react-native";

const PAYMENT_LINK = "https://pay.example.com/{amount}?ref={number}";
const MISSING_LOGO_HASH = "0".repeat(64);

async function openProfile(profile = buildProfile()) {
  const app = await renderApp({ records: { profile: [profile] } });
  await openTab("Account");
  await press(/^Business profile/);
  return { ...app, readProfile: async () => getProfile(await app.readStoredRecords()) };
}

it("saves the details and keeps the business rates", async () => {
  const { readProfile } = await openProfile(buildProfile({ laborRate: 30 }));
  const details = { name: "Northgate", taxId: "GB 123", warrantyText: "90 days" };

  await fillField("Business name", details.name);
  await fillField("Tax ID", details.taxId);
  await fillField("Warranty and terms", details.warrantyText);
  await fillField("Lead time", "3");
  await press("Save");

  expect(await readProfile()).toMatchObject({ ...details, leadTimeDays: 3, laborRate: 30 });
});

it("keeps the form when the write fails", async () => {
  silenceNextWarning();
  const { services } = await openProfile();
  await fillField("Business name", "Northgate");
  services.storage.isFull = true;

  await press("Save");

  expect(await screen.findByText(/Could not save/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Northgate");
});

describe("the payment link", () => {
  it("shows an example with its QR code", async () => {
    await openProfile();

    await fillField("Payment link", PAYMENT_LINK);

    expect(screen.getByRole("img", { name: "Payment QR code" })).toBeVisible();
    expect(screen.getByText("https://pay.example.com/25.00?ref=0042")).toBeVisible();
  });

  it("is saved without the white space that was pasted with it", async () => {
    const { readProfile } = await openProfile();

    await fillField("Payment link", ` ${PAYMENT_LINK}\n`);
    await press("Save");

    expect((await readProfile()).paymentLinkUrl).toBe(PAYMENT_LINK);
  });

  it("shows no error while it is being typed", async () => {
    await openProfile();

    await fillField("Payment link", "http");

    expect(screen.queryByText(/starts with https/)).toBeNull();
  });

  it.each([
    ["not https", "http://pay.example.com", /starts with https/],
    ["too long for a QR code", `https://example.com/${"x".repeat(5000)}`, /at most 500/],
  ])("is refused when it is %s", async (_reason, link, message) => {
    const { readProfile } = await openProfile();

    await fillField("Payment link", link);
    await press("Save");

    expect(screen.getByText(message)).toBeVisible();
    expect(screen.queryByRole("img", { name: "Payment QR code" })).toBeNull();
    expect((await readProfile()).paymentLinkUrl).toBe("");
  });
});

describe("the logo", () => {
  it("is recognised by its content, shown and saved", async () => {
    const { services, readProfile } = await openProfile();
    const jpeg = buildJpegLogo();
    services.fileService.queuePick("logo.png", jpeg);

    await press("Choose a logo");
    const image = await screen.findByRole("img", { name: "Logo" });
    expect(image.props.source.uri).toMatch(/^data:image\/jpeg;base64,/);
    await press("Save");

    expect(await services.logoStore.readLogo((await readProfile()).logoHash!)).toEqual(jpeg);
  });

  it.each([
    ["larger than 2 MB", new Uint8Array(MAX_LOGO_BYTES + 1)],
    ["not a PNG or JPEG", "<svg></svg>"],
    ["damaged or incomplete", buildPngLogo().slice(0, 100)],
  ])("stays as it was when the file is %s", async (message, content) => {
    const { services, readProfile } = await openProfile(
      buildProfile({ logoHash: MISSING_LOGO_HASH }),
    );
    services.fileService.queuePick("logo.png", content);

    await press("Replace");
    expect(await screen.findByText(new RegExp(message))).toBeVisible();
    await press("Save");

    expect((await readProfile()).logoHash).toBe(MISSING_LOGO_HASH);
    expect(services.fileService.openUris.size).toBe(0);
  });

  it("shows a failure to store it", async () => {
    silenceNextWarning();
    const { services } = await openProfile();
    jest.spyOn(services.logoStore, "saveLogo").mockRejectedValue(new Error("No space left"));
    services.fileService.queuePick("logo.png", buildPngLogo());

    await press("Choose a logo");

    expect(await screen.findByText(/Could not add this logo/)).toBeOnTheScreen();
  });

  it("can be removed", async () => {
    const { readProfile } = await openProfile(buildProfile({ logoHash: MISSING_LOGO_HASH }));

    await press("Remove");
    await press("Save");

    expect((await readProfile()).logoHash).toBeNull();
  });

  it("counts as a change that leaving asks about", async () => {
    const { services } = await openProfile();
    services.fileService.queuePick("logo.png", buildPngLogo());
    await press("Choose a logo");

    await press("Cancel");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
