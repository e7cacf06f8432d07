import HandCoins from "lucide-react-native/icons/hand-coins";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useEarnings } from "@/api/earnings";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Chip } from "@/components/chip";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/layout/screen";
import { ListRow } from "@/components/list/list-row";
import { MenuCard } from "@/components/list/menu-card";
import { QueryState } from "@/components/query-state";
import { Row } from "@/components/row";
import { useFormats } from "@/components/use-formats";
import { spacing } from "@/design/tokens";

import { EarningsChart } from "./earnings-chart";

const PERIOD_NAMES = ["today", "week", "month"];

export function EarningsScreen() {
  const { t } = useTranslation("earnings");
  return (
    <Screen hasTabBar title={t("common:tabs.earnings")}>
      <QueryState query={useEarnings()}>
        {(earnings) =>
          earnings ? (
            <PeriodEarnings earnings={earnings} />
          ) : (
            <EmptyState icon={Wallet} title={t("empty.title")} message={t("empty.message")} />
          )
        }
      </QueryState>
    </Screen>
  );
}

/** @param {{ earnings: import("@/api/schema").Earnings }} props */
function PeriodEarnings({ earnings }) {
  const { t } = useTranslation("earnings");
  const [periodName, setPeriodName] = useState("today");
  const period = earnings[periodName];
  // A single bar compares nothing, so today is shown within its week.
  const chartPeriod = periodName === "today" ? earnings.week : period;

  return (
    <>
      <Row wrap gap={spacing.xs}>
        {PERIOD_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`periods.${name}`)}
            selected={name === periodName}
            onPress={() => setPeriodName(name)}
            style={styles.period}
          />
        ))}
      </Row>
      <Card>
        <PeriodTotal period={period} />
        <EarningsChart
          days={chartPeriod.days}
          highlightedDates={period.days.map(({ date }) => date)}
          currentDate={earnings.today.days[0].date}
        />
      </Card>
      <DayList days={chartPeriod.days} />
      <ListRow icon={HandCoins} tone="success" title={t("noFees")} subtitle={t("noFeesHint")} />
    </>
  );
}

function PeriodTotal({ period: { total, jobCount } }) {
  const { t } = useTranslation("earnings");
  const { formatPrice } = useFormats();
  return (
    <View accessible role="summary" aria-live="polite">
      <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {formatPrice(total)}
      </AppText>
      <AppText tone="muted">{t("completedJobCount", { count: jobCount })}</AppText>
    </View>
  );
}

/** The days that have jobs, newest first. It is also the chart's text for screen readers. */
function DayList({ days }) {
  const { t } = useTranslation("earnings");
  const { formatDate, formatPrice } = useFormats();
  const workedDays = days.filter(({ jobCount }) => jobCount > 0).reverse();
  if (workedDays.length === 0) return null;

  return (
    <MenuCard>
      {workedDays.map(({ date, total, jobCount }) => (
        <ListRow
          key={date}
          accessible
          title={formatDate(date, "day")}
          subtitle={t("jobCount", { count: jobCount })}
          trailing={<AppText variant="heading">{formatPrice(total)}</AppText>}
        />
      ))}
    </MenuCard>
  );
}

const styles = StyleSheet.create({
  period: { flexGrow: 1, paddingHorizontal: spacing.xs }
});
