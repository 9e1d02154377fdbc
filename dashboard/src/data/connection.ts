import { createApiClient } from "@layerworth/core/api/api-client";
import type { Connection } from "@layerworth/core/sync/requests/send-request";

const CSRF_COOKIE_PATTERN = /(?:^|; )csrftoken=([^;]+)/;

const apiClient = createApiClient({ baseUrl: window.location.origin });

apiClient.use({
  // Django rotates the token at sign-in, so it is read for each request.
  onRequest: ({ request }) => {
    const csrfToken = CSRF_COOKIE_PATTERN.exec(document.cookie)?.[1];
    if (csrfToken) request.headers.set("X-CSRFToken", csrfToken);
    return request;
  },
});

export const connection: Connection = { apiClient };
