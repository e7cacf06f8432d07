import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod/v3";

import { useJob } from "@/api/jobs";
import { useCreateReport } from "@/api/reports";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Chip } from "@/components/chip";
import { CallEmergencyButton } from "@/components/emergency/call-emergency-button";
import { Field } from "@/components/form/field";
import { FieldMessage } from "@/components/form/field-message";
import { FormTextField } from "@/components/form/form-text-field";
import { EditScreen } from "@/components/layout/edit-screen";
import { QueryScreen } from "@/components/layout/query-screen";
import { Row } from "@/components/row";
import { spacing } from "@/design/tokens";

const CATEGORIES = ["safety", "lost_item", "price_dispute", "damage", "other"];
const MAX_DESCRIPTION_LENGTH = 2000;

const reportSchema = z.object({
  category: z.enum(CATEGORIES),
  description: z
    .string()
    .trim()
    .min(1, "trust:report.descriptionRequired")
    .max(MAX_DESCRIPTION_LENGTH, "trust:report.descriptionTooLong")
});

export function ReportScreen({ jobId }) {
  return <QueryScreen query={useJob(jobId)}>{(job) => <ReportForm job={job} />}</QueryScreen>;
}

function ReportForm({ job }) {
  const { t } = useTranslation("trust", { keyPrefix: "report" });
  const createReport = useCreateReport(job.id);
  const form = useForm({
    defaultValues: { category: null, description: "" },
    resolver: zodResolver(reportSchema)
  });
  const { field, fieldState } = useController({ control: form.control, name: "category" });

  return (
    <EditScreen
      title={t("title")}
      form={form}
      mutation={createReport}
      submitLabel={t("submit")}
      successMessage={t("done")}
    >
      <Field label={t("category")}>
        <Row wrap gap={spacing.xs}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={t(`categories.${category}`)}
              selected={category === field.value}
              onPress={() => field.onChange(category)}
            />
          ))}
        </Row>
        <FieldMessage error={fieldState.error && t("categoryRequired")} />
      </Field>
      {field.value === "safety" && (
        <Card tone="error">
          <AppText>{t("danger")}</AppText>
          <CallEmergencyButton job={job} />
        </Card>
      )}
      <FormTextField
        multiline
        control={form.control}
        name="description"
        label={t("description")}
        hint={t("descriptionHint")}
      />
    </EditScreen>
  );
}
