import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateVehicle } from "@/api/verification";
import { Banner } from "@/components/banner";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { EditScreen } from "@/components/layout/edit-screen";

import { ItemScreen } from "./item-screen";
import { VehicleFields } from "./vehicle-fields";
import { getVehicleValues, retiresDocuments, vehicleSchema } from "./vehicle-form";

export function VehicleScreen() {
  return (
    <ItemScreen type="vehicle">{({ provider }) => <VehicleForm provider={provider} />}</ItemScreen>
  );
}

function VehicleForm({ provider }) {
  const { t } = useTranslation("onboarding");
  const updateVehicle = useUpdateVehicle();
  const [unconfirmedVehicle, setUnconfirmedVehicle] = useState(null);
  const form = useForm({
    resolver: zodResolver(vehicleSchema),
    defaultValues: getVehicleValues(provider.vehicle)
  });
  const [kind, plate] = useWatch({ control: form.control, name: ["kind", "plate"] });
  const needsConfirmation = retiresDocuments(provider, { kind, plate });

  return (
    <EditScreen
      title={t("items.vehicle.name")}
      form={form}
      mutation={updateVehicle}
      onSubmit={needsConfirmation ? setUnconfirmedVehicle : updateVehicle.mutate}
      footerContent={needsConfirmation && <Banner message={t("vehicle.replacement.warning")} />}
    >
      <VehicleFields form={form} />
      <ConfirmSheet
        visible={unconfirmedVehicle !== null}
        title={t("vehicle.replacement.title")}
        message={t("vehicle.replacement.message", { plate: provider.vehicle?.plate })}
        confirmLabel={t("vehicle.replacement.confirm")}
        onConfirm={() => updateVehicle.mutate(unconfirmedVehicle)}
        onClose={() => setUnconfirmedVehicle(null)}
      />
    </EditScreen>
  );
}
