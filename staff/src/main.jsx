import { QueryClientProvider } from "@tanstack/react-query";
import { StrictMode } from "react";
import { createRoot } from "react-dom/client";
import { createBrowserRouter } from "react-router";
import { RouterProvider } from "react-router/dom";

import { queryClient } from "@/api/query-client";
import { i18n } from "@/i18n";
import { routes } from "@/routes";
import "@/styles/index.css";

const router = createBrowserRouter(routes, { basename: import.meta.env.BASE_URL });

document.documentElement.lang = i18n.language;

createRoot(document.getElementById("root")).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>
  </StrictMode>
);
