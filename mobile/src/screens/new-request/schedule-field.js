import dayjs from "dayjs";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Zap from "lucide-react-native/icons/zap";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getServerTime } from "@/api/server-clock";
import { Chip } from "@/components/chip";
import { DateField } from "@/components/form/date-field";
import { Field } from "@/components/form/field";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

import { getScheduleRange } from "./shipment-schema";

const DEFAULT_HOUR = 9;

/** The `scheduledAt` field. Its value is null for a pickup as soon as possible. */
export function ScheduleField({ control }) {
  const { t } = useTranslation("shipment", { keyPrefix: "schedule" });
  const { field } = useController({ control, name: "scheduledAt" });
  const isScheduled = field.value !== null;

  return (
    <>
      <Field label={t("question")}>
        <Row wrap gap={spacing.xs}>
          <Chip
            icon={Zap}
            label={t("now")}
            selected={!isScheduled}
            onPress={() => field.onChange(null)}
            style={styles.option}
          />
          <Chip
            icon={CalendarClock}
            label={t("later")}
            selected={isScheduled}
            onPress={() => field.onChange(field.value ?? getDefaultTime())}
            style={styles.option}
          />
        </Row>
      </Field>
      {isScheduled && (
        <DateField
          control={control}
          name="scheduledAt"
          mode="datetime"
          label={t("label")}
          hint={t("hint")}
          {...getScheduleRange()}
        />
      )}
    </>
  );
}

function getDefaultTime() {
  return dayjs(getServerTime()).add(1, "day").hour(DEFAULT_HOUR).startOf("hour").toISOString();
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: "45%" }
});
