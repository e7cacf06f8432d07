import { FileCheck, Flag, LogOut, Route, Siren, UsersRound } from "lucide-react";
import { useTranslation } from "react-i18next";
import { NavLink } from "react-router";

import { useSignOut } from "@/api/auth";
import { useDocuments } from "@/api/documents";
import { useReports } from "@/api/reports";
import { useUnseenSafetyEvents } from "@/api/safety-events";
import { Brand } from "@/components/brand";
import { Button } from "@/components/button";
import { Person } from "@/components/person";
import { Pill } from "@/components/status-pill";
import { useReviewer } from "@/state/auth-store";

export function Sidebar() {
  const { t } = useTranslation();
  const reviewer = useReviewer();
  const signOut = useSignOut();
  const documentsQuery = useDocuments("pending");
  const reportsQuery = useReports("open");
  const { unseenEvents } = useUnseenSafetyEvents();
  return (
    <aside className="sidebar">
      <Brand />
      <nav aria-label={t("navigation.label")}>
        <NavLink to="/documents">
          <FileCheck />
          {t("documents.title")}
          <CountBadge items={documentsQuery.data} hasMore={documentsQuery.hasNextPage} />
        </NavLink>
        <NavLink to="/providers">
          <UsersRound />
          {t("providers.title")}
        </NavLink>
        <NavLink to="/safety-events">
          <Siren />
          {t("safety.title")}
          <CountBadge items={unseenEvents} tone="error" />
        </NavLink>
        <NavLink to="/reports">
          <Flag />
          {t("reports.title")}
          <CountBadge items={reportsQuery.data} hasMore={reportsQuery.hasNextPage} />
        </NavLink>
        <NavLink to="/jobs">
          <Route />
          {t("jobs.title")}
        </NavLink>
      </nav>
      <footer>
        <Person user={reviewer} detail={t("roles.reviewer")} />
        <Button icon={LogOut} isBusy={signOut.isPending} onClick={signOut.mutate}>
          {t("navigation.signOut")}
        </Button>
      </footer>
    </aside>
  );
}

function CountBadge({ items = [], hasMore = false, tone = "accent" }) {
  if (items.length === 0) return null;
  return <Pill tone={tone}>{hasMore ? `${items.length}+` : items.length}</Pill>;
}
