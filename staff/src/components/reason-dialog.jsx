import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { Field } from "@/components/field";
import { Modal } from "@/components/modal";
import { ErrorNotice } from "@/components/notice";

const MAX_REASON_LENGTH = 300;

function submitOnModifiedEnter(event) {
  if (event.key === "Enter" && (event.ctrlKey || event.metaKey)) event.target.form.requestSubmit();
}

export function ReasonDialog({
  textKey,
  subject,
  suggestions = [],
  maxLength = MAX_REASON_LENGTH,
  variant,
  mutation,
  reason,
  onChange,
  onSubmit,
  onClose
}) {
  const { t } = useTranslation();
  const fieldRef = useRef(null);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const length = [...reason.trim()].length;
  const isTooLong = length > maxLength;
  const requiredError = wasSubmitted && length === 0 && t(`${textKey}.required`);

  function handleSubmit(event) {
    event.preventDefault();
    setWasSubmitted(true);
    if (length === 0 || isTooLong) fieldRef.current.focus();
    else if (!mutation.isPending) onSubmit();
  }

  function appendSuggestion(suggestion) {
    onChange(`${reason.trim()} ${suggestion}`.trim());
    fieldRef.current.focus();
  }

  return (
    <Modal className="dialog" aria-label={t(`${textKey}.title`)} onClose={onClose}>
      <form className="stack" onSubmit={handleSubmit}>
        <header>
          <h2>{t(`${textKey}.title`)}</h2>
          <p className="muted">{subject}</p>
        </header>
        <p>{t(`${textKey}.message`)}</p>
        <Field
          ref={fieldRef}
          as="textarea"
          rows={3}
          data-initial-focus
          label={t(`${textKey}.label`)}
          hint={t("reason.hint", { length, maxLength })}
          error={isTooLong ? t("reason.tooLong", { length, maxLength }) : requiredError}
          value={reason}
          onChange={onChange}
          onKeyDown={submitOnModifiedEnter}
        />
        {suggestions.length > 0 && (
          <div className="cluster" role="group" aria-label={t("reason.suggestions")}>
            {suggestions.map((suggestion) => (
              <button
                key={suggestion}
                type="button"
                className="chip"
                onClick={() => appendSuggestion(suggestion)}
              >
                {suggestion}
              </button>
            ))}
          </div>
        )}
        <ErrorNotice error={mutation.error} />
        <footer className="actions">
          <Button variant="plain" onClick={onClose}>
            {t("common.cancel")}
          </Button>
          <Button type="submit" variant={variant} isBusy={mutation.isPending}>
            {t(`${textKey}.confirm`)}
          </Button>
        </footer>
      </form>
    </Modal>
  );
}
