import { useIsFocused } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters";
import { queryKeys } from "@/api/query-keys";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/layout/screen";
import { usePermission } from "@/components/permissions/use-permission";
import { colors, radii } from "@/design/tokens";

import { FramingGuide } from "./framing-guide";

/** The live camera under a framing guide. `onCapture` receives the URI of the photo. */
export function CameraStep({ title, shape, onCapture, onClose }) {
  const { t } = useTranslation("onboarding");
  const { camera } = useAdapters();
  const { status: permission, requestPermission } = usePermission(
    queryKeys.cameraPermission,
    camera
  );
  const viewfinderRef = useRef(null);
  const [cameraState, setCameraState] = useState("starting");
  // An accepted offer can open its job above this screen, which must then release the camera.
  const isFocused = useIsFocused();
  const isFace = shape === "face";

  // The back button, the iOS swipe and Android's back gesture return to the previous step.
  usePreventRemove(isFocused, onClose);

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  async function capturePhoto() {
    onCapture(await viewfinderRef.current.takePhoto());
  }

  if (permission === "denied") {
    return (
      <CameraUnavailable
        screenTitle={title}
        title={t("camera.deniedTitle")}
        message={t(isFace ? "camera.faceDenied" : "camera.documentDenied")}
        action={<Button label={t("common:openSettings")} onPress={() => Linking.openSettings()} />}
      />
    );
  }

  if (cameraState === "failed") {
    return (
      <CameraUnavailable
        screenTitle={title}
        title={t("camera.failedTitle")}
        message={t("camera.failedMessage")}
        action={<Button label={t("common:retry")} onPress={() => setCameraState("starting")} />}
      />
    );
  }

  return (
    <Screen
      title={title}
      hasBackButton
      footer={
        <Button
          icon={Camera}
          label={t("camera.capture")}
          disabled={cameraState !== "ready"}
          onPress={capturePhoto}
        />
      }
    >
      <View style={styles.viewfinder}>
        {permission === "granted" && isFocused && (
          <camera.Viewfinder
            ref={viewfinderRef}
            facing={isFace ? "front" : "back"}
            onReady={() => setCameraState("ready")}
            onError={() => setCameraState("failed")}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FramingGuide shape={shape} />
      </View>
      <AppText centered>{t(isFace ? "camera.faceHint" : "camera.documentHint")}</AppText>
    </Screen>
  );
}

function CameraUnavailable({ screenTitle, action, ...textProps }) {
  return (
    <Screen title={screenTitle} hasBackButton footer={action}>
      <EmptyState icon={CameraOff} tone="warning" {...textProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 280,
    overflow: "hidden",
    borderRadius: radii.lg,
    backgroundColor: colors.card
  }
});
