import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { StepIndicator } from "@/components/step-indicator";

import { useServiceForm } from "./draft";

/** Returns a function that opens the step after `step` in the form of the draft's service. */
export function useOpenNextStep(step) {
  const { steps } = useServiceForm();
  return () => router.navigate(`/requests/new/${steps[steps.indexOf(step) + 1]}`);
}

export function RequestSteps({ currentStep }) {
  const { t } = useTranslation("newRequest");
  const { steps } = useServiceForm();

  return (
    <StepIndicator
      steps={steps.map((step) => t(`steps.${step}`))}
      currentIndex={steps.indexOf(currentStep)}
    />
  );
}
