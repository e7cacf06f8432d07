import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useSaveAddress } from "@/api/addresses";
import { MAX_NAME_LENGTH } from "@/components/account/schemas";
import { AddressRow } from "@/components/address/address-row";
import { Button } from "@/components/button";
import { ErrorBanner } from "@/components/error-banner";
import { FormTextField } from "@/components/form/form-text-field";
import { Sheet } from "@/components/sheet";

const presetAddressSchema = z.object({});
const namedAddressSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "savedAddresses:name.required")
    .max(MAX_NAME_LENGTH, "common:nameTooLong")
});

/** Saves `location` as `address`, with a name unless it is Home or Work. Hidden without one. */
export function SaveAddressSheet({ address, location, onClose }) {
  const { t } = useTranslation("savedAddresses");
  const saveAddress = useSaveAddress();
  // A retry after a lost response repeats the id, so it creates no duplicate.
  const [newId] = useState(randomUUID);
  const { id = newId, kind } = address;
  const hasName = kind === "other";
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(hasName ? namedAddressSchema : presetAddressSchema),
    defaultValues: { name: address.name ?? "" }
  });
  const submitForm = handleSubmit(({ name }) =>
    saveAddress.mutate({ id, kind, name, ...location }, { onSuccess: returnToList })
  );

  function returnToList() {
    onClose();
    router.dismissTo("/profile/saved-addresses");
  }

  return (
    <Sheet visible={location !== null} onClose={onClose} title={t(`formTitles.${kind}`)}>
      {location && <AddressRow icon={MapPin} label={location.label} />}
      {hasName && (
        <FormTextField
          control={control}
          name="name"
          label={t("name.label")}
          placeholder={t("name.placeholder")}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
      <ErrorBanner error={saveAddress.error} />
      <Button label={t("common:save")} loading={saveAddress.isPending} onPress={submitForm} />
    </Sheet>
  );
}
