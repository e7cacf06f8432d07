import { fileURLToPath } from "node:url";

import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

const API_PATH_PATTERN = "^/(auth|config|files|staff)\\b";

export default defineConfig({
  // The API owns /staff/ on the same origin.
  base: "/console/",
  clearScreen: false,
  plugins: [react()],
  resolve: { alias: { "@": fileURLToPath(new URL("src", import.meta.url)) } },
  build: {
    // React changes less often than the console, so its own chunk stays cached across releases.
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: "react", test: /node_modules.react/ }] } }
    }
  },
  server: {
    host: "127.0.0.1",
    port: 5173,
    strictPort: true,
    proxy: { [API_PATH_PATTERN]: `http://127.0.0.1:${process.env.PORT || 8000}` }
  }
});
