import { createErrorResponse, createJsonResponse } from "../../../test/sync/memory-server";
import { failConnection, hangRequest } from "../../../test/sync/test-network";
import { createApiClient } from "../../api/api-client";
import { pullPage, pushBatch } from "./sync-requests";

function connect(fetch, options = {}) {
  return { apiClient: createApiClient({ baseUrl: "https://sync.example.com", fetch }), ...options };
}

const fetchForever = (request) => hangRequest(failConnection, request);

afterEach(() => jest.useRealTimers());

it("times out after 15 seconds", async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  pullPage(connect(fetchForever), null).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: "timeout" }));
});

it("stops when the caller's signal is aborted", async () => {
  const controller = new AbortController();
  const request = pullPage(connect(fetchForever, { signal: controller.signal }), null);

  controller.abort();

  await expect(request).rejects.toMatchObject({ kind: "cancelled" });
});

it("sends no Authorization header without a token", async () => {
  const fetch = jest.fn(failConnection);

  await expect(pullPage(connect(fetch), null)).rejects.toMatchObject({ kind: "network" });

  expect(fetch.mock.calls[0][0].headers.has("Authorization")).toBe(false);
});

it("passes on how long a rate limit lasts", async () => {
  const connection = connect(async () => createErrorResponse(429, "tooManyRequests", 90));

  await expect(pullPage(connection, null)).rejects.toMatchObject({
    kind: "rateLimited",
    retryAfterSeconds: 90,
  });
});

it.each([
  [413, "tooLarge"],
  [502, "server"],
  [503, "unavailable"],
])("classifies a proxy's page with status %i as %s", async (status, kind) => {
  const connection = connect(async () => new Response("<html></html>", { status }));

  await expect(pullPage(connection, null)).rejects.toMatchObject({ kind, status, code: null });
});

it.each([
  ["a login page", () => new Response("<html></html>"), "network"],
  ["other JSON", () => createJsonResponse({ ok: true }), "server"],
  ["an empty body", () => new Response(""), "server"],
])("does not take %s with status 200 for a stored push", async (_, createResponse, kind) => {
  const connection = connect(async () => createResponse());

  await expect(pushBatch(connection, {})).rejects.toMatchObject({ kind });
});
