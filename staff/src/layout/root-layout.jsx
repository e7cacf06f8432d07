import { useTranslation } from "react-i18next";
import { Outlet } from "react-router";

import { useConfig } from "@/api/config";
import { QueryState } from "@/components/query-state";
import { SafetyAlert } from "@/components/safety-alert";
import { Sidebar } from "@/layout/sidebar";
import { useSafetyNotification } from "@/layout/use-safety-notification";
import { SignInScreen } from "@/screens/sign-in/sign-in-screen";
import { useReviewer } from "@/state/auth-store";

/** Shows Sign-in at any URL without a session, so that a link opens its target afterwards. */
export function RootLayout() {
  const configQuery = useConfig();
  const reviewer = useReviewer();
  return (
    <QueryState query={configQuery}>
      {() => (reviewer ? <SignedInLayout /> : <SignInScreen />)}
    </QueryState>
  );
}

function SignedInLayout() {
  const { t } = useTranslation();
  useSafetyNotification();
  return (
    <div className="layout">
      <a className="button button-primary skip-link" href="#content">
        {t("navigation.skip")}
      </a>
      <Sidebar />
      <div className="workspace">
        <SafetyAlert />
        <main id="content" className="stack" tabIndex={-1}>
          <Outlet />
        </main>
      </div>
    </div>
  );
}
