import { useTranslation } from "react-i18next";
import { Outlet, useParams } from "react-router";

import { useUnseenSafetyEvents } from "@/api/safety-events";
import { DataTable } from "@/components/data-table";

/** A heading, a `toolbar` and a table. The child route's drawer receives `query` as its context. */
export function ListScreen({ title, description, toolbar, query, ...tableProps }) {
  const { t } = useTranslation();
  const { id } = useParams();
  const count = useUnseenSafetyEvents().unseenEvents.length;
  const tabTitle = count > 0 ? `🔴 ${t("safety.unseen", { count })}` : title;
  return (
    <>
      <title>{`${tabTitle} · Trato`}</title>
      <header>
        <h1>{title}</h1>
        <p className="muted">{description}</p>
      </header>
      {toolbar && <div className="toolbar">{toolbar}</div>}
      <DataTable label={title} query={query} {...tableProps} />
      <Outlet key={id} context={query} />
    </>
  );
}
