import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { ErrorNotice } from "@/components/notice";

/** Loads the next page of `query`. It stays mounted after the last page, to keep the focus. */
export function NextPageButton({ query, label }) {
  const { t } = useTranslation();
  const [wasPressed, setWasPressed] = useState(false);
  if (!query.hasNextPage && !wasPressed) return null;

  function loadNextPage() {
    setWasPressed(true);
    query.fetchNextPage();
  }

  return (
    <div className="paging">
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        isBusy={query.isFetchingNextPage}
        isDisabled={!query.hasNextPage}
        onClick={loadNextPage}
        onBlur={() => setWasPressed(false)}
      >
        {query.hasNextPage ? label : t("common.endOfList")}
      </Button>
    </div>
  );
}
