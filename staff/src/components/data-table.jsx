import { useTranslation } from "react-i18next";
import { Link, useLocation } from "react-router";

import { NextPageButton } from "@/components/next-page-button";
import { QueryState } from "@/components/query-state";

function focusAdjacentRow(event) {
  const { previousElementSibling, nextElementSibling } = event.currentTarget;
  const row = { ArrowUp: previousElementSibling, ArrowDown: nextElementSibling }[event.key];
  if (!row) return;
  event.preventDefault();
  row.querySelector("a").focus();
}

/**
 * A paged table. The first column links each row to the child route named by the row's `id`.
 *
 * @param {object} props
 * @param {{header: string, render: (row: object) => React.ReactNode}[]} props.columns
 * @param {(items: object[]) => {id: string}[]} [props.buildRows] Defaults to one row per item.
 */
export function DataTable({ label, query, columns, buildRows = (items) => items, emptyState }) {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {(items) => (
        <div className="card table-card">
          {items.length === 0 ? (
            emptyState
          ) : (
            <Table label={label} columns={columns} rows={buildRows(items)} />
          )}
          <NextPageButton query={query} label={t("common.showMore")} />
        </div>
      )}
    </QueryState>
  );
}

function Table({ label, columns, rows }) {
  const { search } = useLocation();
  const [linkColumn, ...otherColumns] = columns;
  return (
    <table aria-label={label}>
      <thead>
        <tr>
          {columns.map(({ header }) => (
            <th key={header} scope="col">
              {header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row) => (
          <tr key={row.id} onKeyDown={focusAdjacentRow}>
            <th scope="row">
              <Link className="row-link" to={{ pathname: row.id, search }}>
                {linkColumn.render(row)}
              </Link>
            </th>
            {otherColumns.map(({ header, render }) => (
              <td key={header}>{render(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
