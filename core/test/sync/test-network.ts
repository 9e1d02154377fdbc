import type { Fetch } from "./sync-backend";

/** Decides what becomes of one request. `forward` delivers it and returns the server's response. */
export type Interceptor = (forward: () => Promise<Response>, request: Request) => Promise<Response>;

export function failConnection(): Promise<never> {
  return Promise.reject(new TypeError("Network request failed"));
}

/** The server handles the request, and the device never learns of it. */
export const loseResponse: Interceptor = (forward) => forward().then(failConnection);

/** Stays silent until the request is aborted. */
export const hangRequest: Interceptor = (_, { signal }) =>
  new Promise((_, reject) => signal.addEventListener("abort", () => reject(new Error("Aborted"))));

/** The connection between one device and a server. A route is written like "POST /sync". */
export class TestNetwork {
  isOnline = true;
  /** The route of each request that was made while online. */
  readonly requestedRoutes: string[] = [];
  /** Applies to each request that has no interceptor from `interceptNext`. */
  defaultInterceptor: Interceptor = (forward) => forward();
  private readonly queuedInterceptors: { route: string; interceptor: Interceptor }[] = [];

  constructor(private readonly fetchFromServer: Fetch) {}

  readonly fetch: Fetch = (request) => {
    if (!this.isOnline || request.signal?.aborted) return failConnection();
    const route = `${request.method} ${new URL(request.url).pathname}`;
    this.requestedRoutes.push(route);
    const index = this.queuedInterceptors.findIndex((queued) => queued.route === route);
    const [queued] = index === -1 ? [] : this.queuedInterceptors.splice(index, 1);
    const interceptor = queued?.interceptor ?? this.defaultInterceptor;
    return interceptor(() => this.fetchFromServer(request), request);
  };

  /** Each interceptor handles one request, in the order given. */
  interceptNext(route: string, ...interceptors: Interceptor[]): void {
    this.queuedInterceptors.push(...interceptors.map((interceptor) => ({ route, interceptor })));
  }
}
