import { Navigate } from "react-router";

import { CrashScreen } from "@/layout/crash-screen";
import { RootLayout } from "@/layout/root-layout";
import { DocumentsScreen } from "@/screens/documents/documents-screen";
import { ReviewDrawer } from "@/screens/documents/review-drawer";
import { JobDrawer } from "@/screens/jobs/job-drawer";
import { JobsScreen } from "@/screens/jobs/jobs-screen";
import { ProviderDrawer } from "@/screens/providers/provider-drawer";
import { ProvidersScreen } from "@/screens/providers/providers-screen";
import { ReportDrawer } from "@/screens/reports/report-drawer";
import { ReportsScreen } from "@/screens/reports/reports-screen";
import { SafetyEventDrawer } from "@/screens/safety-events/safety-event-drawer";
import { SafetyEventsScreen } from "@/screens/safety-events/safety-events-screen";

function defineListRoute(path, Screen, Drawer) {
  return { path, Component: Screen, children: [{ path: ":id", Component: Drawer }] };
}

export const routes = [
  {
    Component: RootLayout,
    ErrorBoundary: CrashScreen,
    children: [
      defineListRoute("documents", DocumentsScreen, ReviewDrawer),
      defineListRoute("providers", ProvidersScreen, ProviderDrawer),
      defineListRoute("safety-events", SafetyEventsScreen, SafetyEventDrawer),
      defineListRoute("reports", ReportsScreen, ReportDrawer),
      defineListRoute("jobs", JobsScreen, JobDrawer),
      { path: "*", element: <Navigate to="/documents" replace /> }
    ]
  }
];
