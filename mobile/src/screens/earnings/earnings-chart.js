import dayjs from "dayjs";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useFormats } from "@/components/use-formats";
import { colors, spacing } from "@/design/tokens";
import { formatDate } from "@/i18n/formats";

const DAYS_PER_WEEK = 7;
const MAX_BAR_HEIGHT = 120;
const MIN_BAR_HEIGHT = 3;

/** One bar per day, scaled to the best day, whose total labels the top line. */
export function EarningsChart({ days, highlightedDates, currentDate }) {
  const { formatPrice } = useFormats();
  const maxTotal = Math.max(...days.map(({ total }) => total));
  const isWeek = days.length === DAYS_PER_WEEK;

  function getBarStyle({ date, total }) {
    if (total === 0) return { height: MIN_BAR_HEIGHT, backgroundColor: colors.border };
    return {
      height: Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * MAX_BAR_HEIGHT),
      backgroundColor: highlightedDates.includes(date) ? colors.live : colors.borderStrong
    };
  }

  return (
    <View aria-hidden>
      <AppText variant="caption" tone="muted" style={styles.scale}>
        {maxTotal > 0 && formatPrice(maxTotal)}
      </AppText>
      <View style={styles.columns}>
        {days.map((day, index) => (
          <View key={day.date} style={styles.column}>
            <View testID="earnings-bar" style={[styles.bar, getBarStyle(day)]} />
            <AppText
              variant="caption"
              tone={day.date === currentDate ? "default" : "muted"}
              allowFontScaling={false}
              centered
              style={styles.label}
            >
              {isWeek ? formatDate(day.date, "weekday") : getMonthLabel(day.date, index)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** A month's columns are narrower than a label, so only one a week has one. */
function getMonthLabel(date, index) {
  return index % DAYS_PER_WEEK === 0 ? dayjs(date).date() : null;
}

const styles = StyleSheet.create({
  scale: { textAlign: "right" },
  columns: { flexDirection: "row", borderTopWidth: 1, borderColor: colors.border },
  column: {
    flex: 1,
    height: MAX_BAR_HEIGHT + spacing.lg,
    alignItems: "center",
    justifyContent: "flex-end"
  },
  bar: { width: "64%", borderRadius: spacing.xxs },
  label: { width: 36, height: spacing.lg, paddingTop: spacing.xxs }
});
