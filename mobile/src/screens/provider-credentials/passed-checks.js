import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Row } from "@/components/row";
import { colors, iconSizes } from "@/design/tokens";

const CHECK_DOCUMENT_TYPES = {
  identity: ["id_front", "id_back"],
  face: ["face"],
  messagingNumber: ["messaging_number"],
  criminalRecord: ["criminal_record"],
  licence: ["licence"],
  inspection: ["inspection"],
  insurance: ["insurance"]
};

/** One row per check whose documents are all among `documentTypes`. */
export function PassedChecks({ documentTypes }) {
  const { t } = useTranslation("trust", { keyPrefix: "credentials.checks" });
  const checks = Object.keys(CHECK_DOCUMENT_TYPES).filter((check) =>
    CHECK_DOCUMENT_TYPES[check].every((type) => documentTypes.includes(type))
  );

  return checks.map((check) => (
    <Row key={check}>
      <CircleCheck color={colors.success} size={iconSizes.md} />
      <AppText style={styles.label}>{t(check)}</AppText>
    </Row>
  ));
}

const styles = StyleSheet.create({
  label: { flex: 1 }
});
