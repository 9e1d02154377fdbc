import { buildMaterial, buildProfile, NOW } from "@layerworth/core/test/builders";
import { createErrorResponse, MemoryServer } from "@layerworth/core/test/sync/memory-server";
import { failConnection } from "@layerworth/core/test/sync/test-network";
import { fillField, openTab, press, pressInDialog } from "@test/interactions";
import {
  EMAIL,
  enterCredentials,
  readServerRecords,
  renderConnectedApp,
  renderSignedInApp,
  sendCode,
  signInFromAccount,
} from "@test/sync-helpers";
import { act, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

async function openSignIn(options) {
  const app = await renderConnectedApp(options);
  await openTab("Account");
  await press("Sign in");
  return app;
}

it("signs in with a pasted code and uploads the phone's records", async () => {
  const material = buildMaterial();
  const { server, services } = await openSignIn({ records: { materials: [material] } });
  await sendCode(" Studio@Example.com ");

  const code = await server.readLatestCode(EMAIL);
  await fillField("Code", `Your code: ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText("Synced")).toBeOnTheScreen();
  expect(readServerRecords(server).materials).toEqual([material]);
  expect(await services.tokenStore.getToken()).not.toBeNull();
});

it("brings a returning owner's rates to a new phone from onboarding", async () => {
  const server = new MemoryServer();
  const profile = buildProfile({ currency: "EUR", laborRate: 40 });
  server.getAccount(EMAIL).storeRecord("profile", profile);
  const app = await renderConnectedApp({ isFirstLaunch: true }, server);

  await press("I already have an account");
  await enterCredentials(server);

  expect(await screen.findByTestId("tab-Calculator")).toBeOnTheScreen();
  expect((await app.readStoredRecords()).profile).toEqual([profile]);
});

it("stays signed in when the first sync fails", async () => {
  const { server, network } = await openSignIn();
  network.interceptNext("GET /sync", failConnection);

  await enterCredentials(server);

  expect(await screen.findByText("Not synced")).toBeOnTheScreen();
  expect(screen.getByLabelText("Last synced: Never")).toBeOnTheScreen();
});

it("returns from the code to the address on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openSignIn();
  await sendCode(EMAIL);
  const [, handleBackPress] = addListener.mock.lastCall!;

  await act(async () => handleBackPress());

  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
});

describe("the e-mail step", () => {
  it("refuses a malformed address without a request", async () => {
    const { network } = await openSignIn();

    await fillField("E-mail", "studio@example");
    await press("Send code");

    expect(screen.getByText("Enter an address like name@example.com.")).toBeOnTheScreen();
    expect(network.requestedRoutes).toEqual([]);
  });

  it.each([
    [/^No connection/, failConnection],
    [/^The e-mail could not be sent/, async () => createErrorResponse(503, "mailUnavailable")],
    [/Try again in 25\smin/, async () => createErrorResponse(429, "tooManyRequests", 1441)],
  ])("keeps the address and shows %s", async (message, interceptor) => {
    const { network } = await openSignIn();
    network.interceptNext("POST /auth/code", interceptor);

    await fillField("E-mail", EMAIL);
    await press("Send code");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
  });
});

describe("the code step", () => {
  it("clears a wrong code and says so", async () => {
    await openSignIn();
    await sendCode();

    await fillField("Code", "000000");

    expect(await screen.findByText(/^This code is wrong or has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
  });

  it("keeps the code for another attempt after a connection failure", async () => {
    const { server, network } = await openSignIn();
    network.interceptNext("POST /auth/verify", failConnection);
    await enterCredentials(server);
    await screen.findByText(/^No connection/);

    await press("Sign in");

    expect(await screen.findByText("Synced")).toBeOnTheScreen();
  });

  it("sends a new code after 30 seconds", async () => {
    const { server, services } = await openSignIn();
    await sendCode();
    const firstCode = await server.readLatestCode(EMAIL);
    expect(screen.getByText("New code in 30 s")).toBeOnTheScreen();

    services.clock.now = new Date(NOW.getTime() + 30_000);
    await press("Send a new code");

    await screen.findByText("A new code is on its way");
    expect(await server.readLatestCode(EMAIL)).not.toBe(firstCode);
  });

  it("goes back to the address", async () => {
    await openSignIn();
    await sendCode();

    await press("Change address");

    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(EMAIL);
  });
});

describe("signing in to another account", () => {
  const OTHER_EMAIL = "other@example.com";

  async function reachQuestion() {
    const app = await renderSignedInApp({ records: { materials: [buildMaterial()] } });
    await press("Sign out");
    await pressInDialog("Sign out");
    await signInFromAccount(app.server, OTHER_EMAIL);
    await screen.findByRole("heading", { name: "Upload to this account?" });
    return app;
  }

  it("uploads once the owner agrees", async () => {
    const { server } = await reachQuestion();

    await press("Upload and sync");

    await screen.findByText("Synced");
    expect(readServerRecords(server, OTHER_EMAIL).materials).toHaveLength(1);
  });

  it("uploads nothing when the owner declines", async () => {
    const { server } = await reachQuestion();

    await press("Cancel and sign out");

    await screen.findByText("Keep your workshop safe");
    expect(readServerRecords(server, OTHER_EMAIL).materials).toEqual([]);
  });

  it("asks again in Account after a restart", async () => {
    const { server, restart } = await reachQuestion();

    await restart();
    await openTab("Account");

    expect(screen.getByText("Upload to this account?")).toBeOnTheScreen();
    expect(readServerRecords(server, OTHER_EMAIL).materials).toEqual([]);
  });
});
