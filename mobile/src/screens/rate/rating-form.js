import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { toast } from "sonner-native";
import { z } from "zod/v3";

import { useRateJob } from "@/api/jobs";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { FormTextField } from "@/components/form/form-text-field";
import { useJobPhase } from "@/components/job/job-phase";
import { useOtherParty } from "@/components/job/use-other-party";
import { Screen } from "@/components/layout/screen";
import { navigateHome } from "@/components/navigate-home";
import { Avatar } from "@/components/person/avatar";
import { useServiceTranslation } from "@/components/request/use-service-translation";
import { ReportButton } from "@/components/trust/report-button";
import { spacing } from "@/design/tokens";

import { HelpActions } from "./help-actions";
import { OutcomeCard } from "./outcome-card";
import { StarInput } from "./star-input";

const MAX_COMMENT_LENGTH = 300;

const ratingSchema = z.object({
  stars: z.number().min(1, "rate:starsRequired"),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH, "rate:commentTooLong")
});

export function RatingForm({ job }) {
  const { t } = useServiceTranslation(job.request.service, "rate");
  const { label: title } = useJobPhase(job);
  const otherParty = useOtherParty(job);
  const rateJob = useRateJob(job.id);
  const { control, handleSubmit } = useForm({
    defaultValues: { stars: 0, comment: "" },
    resolver: zodResolver(ratingSchema)
  });
  const { field: starsField, fieldState: starsState } = useController({ control, name: "stars" });

  async function submitRating({ stars, comment }) {
    await rateJob.mutateAsync({ stars, comment: comment || null });
    toast.success(t("thanks"));
    navigateHome();
  }

  return (
    <Screen
      title={title}
      headerAction={<Button variant="text" label={t("skip")} onPress={navigateHome} />}
      footer={
        <>
          <HelpActions job={job} />
          <Button label={t("submit")} onPress={handleSubmit(submitRating)} />
        </>
      }
    >
      <View style={styles.question}>
        <Avatar name={otherParty.name} photoUrl={otherParty.photoUrl} size={80} />
        <AppText variant="heading" centered>
          {t("question", { name: otherParty.firstName })}
        </AppText>
        <StarInput
          value={starsField.value}
          onChange={starsField.onChange}
          error={starsState.error && t(starsState.error.message)}
        />
      </View>
      <OutcomeCard job={job} />
      <FormTextField control={control} name="comment" label={t("comment")} multiline />
      <ReportButton job={job} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm }
});
