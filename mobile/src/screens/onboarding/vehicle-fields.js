import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { Field } from "@/components/form/field";
import { FormTextField } from "@/components/form/form-text-field";
import { VEHICLE_ICONS } from "@/components/person/vehicle-icons";
import { PhotoField } from "@/components/photo/photo-field";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

export function VehicleFields({ form: { control, setFocus } }) {
  const { t } = useTranslation("onboarding", { keyPrefix: "vehicle" });

  function renderTextField(name, nextName, autoCapitalize = "words") {
    return (
      <View style={styles.cell}>
        <FormTextField
          control={control}
          name={name}
          label={t(name)}
          autoCapitalize={autoCapitalize}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(nextName)}
        />
      </View>
    );
  }

  return (
    <>
      <PhotoField
        control={control}
        name="photoUrl"
        purpose="vehicle"
        label={t("photo")}
        hint={t("photoHint")}
      />
      <KindField control={control} />
      <Row wrap style={styles.textFields}>
        {renderTextField("make", "model")}
        {renderTextField("model", "colour")}
        {renderTextField("colour", "plate", "sentences")}
        {renderTextField("plate", "capacityKg", "characters")}
      </Row>
      <FormTextField
        control={control}
        name="capacityKg"
        label={t("capacity")}
        hint={t("capacityHint")}
        suffix={<AppText tone="muted">kg</AppText>}
        keyboardType="number-pad"
      />
    </>
  );
}

function KindField({ control }) {
  const { t } = useTranslation("onboarding", { keyPrefix: "vehicle" });
  const { field } = useController({ control, name: "kind" });

  return (
    <Field label={t("kind")}>
      <Row wrap gap={spacing.xs}>
        {Object.entries(VEHICLE_ICONS).map(([kind, icon]) => (
          <Chip
            key={kind}
            icon={icon}
            label={t(`kinds.${kind}`)}
            selected={field.value === kind}
            onPress={() => field.onChange(kind)}
            style={styles.cell}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  textFields: { alignItems: "flex-start" },
  // Two cells fit in a row.
  cell: { flexGrow: 1, flexBasis: "40%" }
});
