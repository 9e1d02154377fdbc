import { generateId } from "@layerworth/core/test/builders";
import { buildStudioProfile } from "@layerworth/core/test/document-samples";
import { openSampleOrder, SAMPLE_ORDER } from "@test/document-helpers";
import { press, returnToForeground } from "@test/interactions";
import { renderApp } from "@test/render-app";
import { EMAIL, renderSignedInApp } from "@test/sync-helpers";
import { screen, within } from "@testing-library/react-native";
import QRCode from "react-native-qrcode-svg";

const SHOW_BUTTON = "Show the payment QR code";
const records = { profile: [buildStudioProfile()], orders: [SAMPLE_ORDER] };

it("shows the quote's QR code to a client at the counter", async () => {
  await renderApp({ records });
  await openSampleOrder();

  await press(SHOW_BUTTON);

  const image = within(screen.getByRole("img", { name: "Payment QR code" }));
  expect(image.UNSAFE_getByType(QRCode).props.value).toBe(
    "https://pay.example.com/northgate?amount=90.51&ref=0042",
  );
});

it("hides the order's profit from the client", async () => {
  await renderApp({ records });
  await openSampleOrder();

  await press(SHOW_BUTTON);

  expect(screen.getByText("€90.51")).toBeOnTheScreen();
  expect(screen.queryByText(/Net profit/)).toBeNull();
});

it("withdraws the code when a sync reports the order as paid", async () => {
  const { server } = await renderSignedInApp({ records });
  await openSampleOrder();
  await press(SHOW_BUTTON);
  const payment = {
    id: generateId(),
    amount: SAMPLE_ORDER.snapshot.price,
    paymentDate: "2027-03-15",
  };
  const paidOrder = { ...SAMPLE_ORDER, payments: [payment], updatedAt: "2027-03-16T00:00:00.000Z" };
  server.getAccount(EMAIL).storeRecord("orders", paidOrder);

  await returnToForeground();

  expect(await screen.findByText("Nothing to pay by link")).toBeOnTheScreen();
});

it("is not offered without a payment link", async () => {
  await renderApp({ records: { orders: [SAMPLE_ORDER] } });

  await openSampleOrder();

  await screen.findByRole("button", { name: "PDF quote" });
  expect(screen.queryByRole("button", { name: SHOW_BUTTON })).toBeNull();
});
