import tailwindcss from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

import { createThemePlugin } from "./theme-plugin.ts";

const SERVER_PATH_PATTERN = "^/(auth|sync|media|health|terms|privacy)([/?]|$)";

export default defineConfig({
  plugins: [react(), tailwindcss(), createThemePlugin()],
  server: {
    port: 5173,
    strictPort: true,
    // Django's CSRF check compares Origin with Host, so the proxy must not rewrite Host.
    proxy: { [SERVER_PATH_PATTERN]: { target: "http://127.0.0.1:8000", changeOrigin: false } },
  },

  // The entry holds every page, so that navigation needs no request. Chart and export are lazy.
  build: { chunkSizeWarningLimit: 1000 },
});
