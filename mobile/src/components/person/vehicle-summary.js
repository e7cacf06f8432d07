import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { colors, spacing } from "@/design/tokens";

/** @param {{ vehicle: import("@/api/schema").VehicleDetail }} props */
export function VehicleSummary({ vehicle: { make, model, colour, plate } }) {
  const { t } = useTranslation("job");
  return (
    <Row wrap gap={spacing.xxs}>
      <AppText style={styles.description}>{`${make} ${model} · ${colour}`}</AppText>
      <AppText variant="strong" accessibilityLabel={t("plate", { plate })} style={styles.plate}>
        {plate}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { flexGrow: 1, flexBasis: "55%" },
  plate: {
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.control,
    letterSpacing: 1
  }
});
