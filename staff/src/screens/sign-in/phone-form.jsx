import { parsePhoneInput } from "@trato/mobile/src/i18n/phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfig } from "@/api/config";
import { Button } from "@/components/button";
import { Field } from "@/components/field";

export function PhoneForm({ isSending, onSubmit }) {
  const { t } = useTranslation();
  const { country } = useConfig().data;
  const [text, setText] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const phone = parsePhoneInput(text, country);

  function handleSubmit(event) {
    event.preventDefault();
    setWasSubmitted(true);
    if (phone) onSubmit(phone);
  }

  return (
    <form className="stack" onSubmit={handleSubmit}>
      <p className="muted">{t("signIn.description")}</p>
      <Field
        type="tel"
        autoComplete="tel"
        autoFocus
        label={t("signIn.phone")}
        hint={t("signIn.phoneHint")}
        error={wasSubmitted && !phone && t("signIn.invalidPhone")}
        value={text}
        onChange={setText}
      />
      <Button type="submit" variant="primary" isBusy={isSending}>
        {t("signIn.sendCode")}
      </Button>
    </form>
  );
}
