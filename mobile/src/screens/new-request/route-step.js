import { useState } from "react";

import { useIsOffline } from "@/api/connection-status";
import { Button } from "@/components/button";
import { FieldMessage } from "@/components/form/field-message";
import { TextField } from "@/components/form/text-field";
import { LoadErrorBanner } from "@/components/layout/connection-banner";
import { MapScreen } from "@/components/layout/map-screen";
import { ListRow } from "@/components/list/list-row";
import { LocationPermissionBanner } from "@/components/permissions/location-permission-banner";
import { isShipment, SERVICE_ICONS } from "@/components/request/services";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { useCurrentPosition } from "@/location/use-current-position";
import { updateRequestDraft, useRequestDraftStore } from "@/state/request-draft-store";

import { useRouteQuote } from "./draft";
import { RequestSteps, useOpenNextStep } from "./request-steps";
import { RouteEditor } from "./route-editor";

const MAX_NOTES_LENGTH = 500;

export function RouteStep() {
  const draft = useRequestDraftStore();
  const { t } = useServiceTranslation(draft.service, "newRequest");
  const quoteQuery = useRouteQuote();
  const { data: position } = useCurrentPosition();
  const openNextStep = useOpenNextStep("route");
  const isOffline = useIsOffline();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { service, pickup, stops, dropoff, notes } = draft;
  const missingKind = ["pickup", "dropoff"].find((kind) => !draft[kind]);
  const areNotesTooLong = notes.trim().length > MAX_NOTES_LENGTH;

  function submitStep() {
    setIsSubmitted(true);
    if (!missingKind) openNextStep();
  }

  return (
    <MapScreen
      hasBackButton
      offlineMessage={t("offline")}
      mapProps={{ center: position, pickup, stops, dropoff }}
      footer={
        <>
          <LoadErrorBanner error={quoteQuery.error} onRetry={quoteQuery.refetch} />
          <Button
            label={t("common:continue")}
            disabled={isOffline || quoteQuery.isError || areNotesTooLong}
            onPress={submitStep}
          />
        </>
      }
    >
      {isShipment(draft) && (
        <ListRow
          icon={SERVICE_ICONS[service]}
          title={t(`common:services.${service}`)}
          subtitle={t(`common:serviceDescriptions.${service}`)}
        />
      )}
      <RequestSteps currentStep="route" />
      <RouteEditor quote={quoteQuery.data} />
      <FieldMessage error={isSubmitted && missingKind && t(`required.${missingKind}`)} />
      {!pickup && <LocationPermissionBanner message={t("common:pickupNeedsLocation")} />}
      <TextField
        label={t("notes")}
        placeholder={t("notesPlaceholder")}
        value={notes}
        onChangeText={(text) => updateRequestDraft({ notes: text })}
        error={areNotesTooLong && t("notesTooLong", { max: MAX_NOTES_LENGTH })}
        returnKeyType="done"
      />
    </MapScreen>
  );
}
