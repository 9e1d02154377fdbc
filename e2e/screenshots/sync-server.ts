import { MemoryServer } from "@layerworth/core/test/sync/memory-server";
import { TestNetwork } from "@layerworth/core/test/sync/test-network";
import type { Page } from "@playwright/test";

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*", "Access-Control-Allow-Headers": "*" };

/** Answers the page's API requests from an in-memory server. */
export async function routeToMemoryServer(page: Page) {
  const server = new MemoryServer();
  const network = new TestNetwork(server.fetch);

  await page.route(`${server.baseUrl}/**`, async (route) => {
    const pageRequest = route.request();
    const body = pageRequest.postDataBuffer();
    const request = new Request(pageRequest.url(), {
      method: pageRequest.method(),
      headers: pageRequest.headers(),
      body: body && new Uint8Array(body),
    });
    const response = await network.fetch(request).catch(() => null);
    if (response === null) return route.abort();
    const responseBody = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ status: response.status, headers: CORS_HEADERS, body: responseBody });
  });
  return { server, network };
}
