import type { TestServer } from "../../dev/scripts/test-server";
import { Phone } from "../support/phone";
import { expect, test } from "./fixtures";
import { expectPrice } from "./steps";
import { buildSignOrder, WORKSHOP } from "./workshop";

const EMAIL = "studio@example.com";

async function signIn(phone: Phone, server: TestServer) {
  await phone.fill("E-mail", EMAIL);
  await phone.press("Send code");
  await expect(phone.find("Check your inbox", "heading")).toBeVisible();
  await phone.fill("Code", await server.readLatestCode(EMAIL));
}

test("brings the rates and the orders to a new phone", async ({
  phone: oldPhone,
  browser,
  previewUrl,
  server,
}) => {
  const apiUrl = server.baseUrl;
  await oldPhone.launch({ records: { ...WORKSHOP, orders: [buildSignOrder()] }, apiUrl });
  await oldPhone.openTab("Account");
  await oldPhone.press("Sign in");
  await signIn(oldPhone, server);
  await expect(oldPhone.page.getByText("Synced", { exact: true })).toBeVisible();

  const newPhone = new Phone(await browser.newPage(), previewUrl);
  await newPhone.launch({ isFirstLaunch: true, apiUrl });
  await newPhone.press("I already have an account");
  await signIn(newPhone, server);

  await newPhone.fill("Hours", "10");
  await newPhone.fill("Weight", "500");
  await expectPrice(newPhone, "$24.36");
  await newPhone.openTab("Orders");
  await expect(newPhone.find("Shop sign")).toContainText("$24.36");
  await newPhone.page.close();
});
