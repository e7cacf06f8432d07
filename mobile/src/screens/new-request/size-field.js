import Backpack from "lucide-react-native/icons/backpack";
import Boxes from "lucide-react-native/icons/boxes";
import House from "lucide-react-native/icons/house";
import Luggage from "lucide-react-native/icons/luggage";
import Mail from "lucide-react-native/icons/mail";
import Refrigerator from "lucide-react-native/icons/refrigerator";
import Sofa from "lucide-react-native/icons/sofa";
import Tv from "lucide-react-native/icons/tv";
import { useController } from "react-hook-form";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Field } from "@/components/form/field";
import { FieldMessage } from "@/components/form/field-message";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { Row } from "@/components/row";
import { iconSizes, spacing, tones } from "@/design/tokens";

import { SIZE_CLASSES } from "./shipment-schema";

const MIN_OPTION_WIDTH = 120;

const SIZE_ICONS = {
  parcel: { small: Mail, medium: Backpack, large: Luggage, extra_large: Tv },
  freight: { small: Boxes, medium: Refrigerator, large: Sofa, extra_large: House }
};

/** The `sizeClass` field. A class is relative to `service`, so each has its own examples. */
export function SizeField({ control, service }) {
  const { t } = useServiceTranslation(service, "shipment");
  const { field, fieldState } = useController({ control, name: "sizeClass" });

  return (
    <Field accessibilityRole="radiogroup" label={t("size.label")}>
      <View style={styles.options}>
        {SIZE_CLASSES.map((sizeClass) => (
          <SizeOption
            key={sizeClass}
            icon={SIZE_ICONS[service][sizeClass]}
            label={t(`sizes.${sizeClass}`)}
            example={t(`sizeExamples.${sizeClass}`)}
            isChecked={sizeClass === field.value}
            onPress={() => field.onChange(sizeClass)}
          />
        ))}
      </View>
      <FieldMessage error={fieldState.error && t(fieldState.error.message)} />
    </Field>
  );
}

function SizeOption({ icon: Icon, label, example, isChecked, onPress }) {
  const minWidth = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card
      accessibilityRole="radio"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.option, { minWidth }, isChecked && styles.checkedOption]}
    >
      <Row gap={spacing.xs}>
        <Icon color={tones[isChecked ? "live" : "accent"].color} size={iconSizes.md} />
        <AppText variant="strong" tone={isChecked ? "live" : "default"} style={styles.label}>
          {label}
        </AppText>
      </Row>
      <AppText variant="caption" tone="muted">
        {example}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  option: { flexGrow: 1, flexBasis: "40%", gap: spacing.xxs, padding: spacing.sm },
  checkedOption: { borderColor: tones.live.color, backgroundColor: tones.live.fill },
  label: { flex: 1 }
});
