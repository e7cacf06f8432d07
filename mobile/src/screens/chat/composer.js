import ImagePlus from "lucide-react-native/icons/image-plus";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput } from "react-native";

import { FieldMessage } from "@/components/form/field-message";
import { getFieldStyle, INPUT_APPEARANCE } from "@/components/form/field-style";
import { IconButton } from "@/components/icon-button";
import { useRecoveredPhoto } from "@/components/photo/interrupted-pick";
import { Row } from "@/components/row";
import { colors, gradients, MIN_TOUCH_SIZE, spacing, typography } from "@/design/tokens";
import { EMPTY_DRAFT, updateMessageDraft, useMessageDraft } from "@/state/message-draft-store";

import { AttachedPhoto, PhotoSources } from "./photo-attachment";
import { QuickReplies } from "./quick-replies";

const MAX_TEXT_LENGTH = 2000;

/** Calls `onSend({text, photoUri})` with a typed message or a quick reply. */
export function Composer({ thread, onSend }) {
  const { t } = useTranslation("chat");
  const draft = useMessageDraft(thread.id);
  const [isFocused, setIsFocused] = useState(false);
  const [isChoosingPhoto, setIsChoosingPhoto] = useState(false);
  useRecoveredPhoto(setPhoto);

  const text = draft.text.trim();
  const isEmpty = !text && !draft.photoUri;
  const isTooLong = [...text].length > MAX_TEXT_LENGTH;

  function setPhoto(photoUri) {
    updateMessageDraft(thread.id, { photoUri });
    setIsChoosingPhoto(false);
  }

  function sendDraft() {
    onSend({ ...draft, text });
    updateMessageDraft(thread.id, EMPTY_DRAFT);
  }

  return (
    <>
      {isEmpty && !isChoosingPhoto && (
        <QuickReplies thread={thread} onSelect={(reply) => onSend({ text: reply })} />
      )}
      {isChoosingPhoto && <PhotoSources onPick={setPhoto} />}
      {draft.photoUri && <AttachedPhoto uri={draft.photoUri} onRemove={() => setPhoto(null)} />}
      <FieldMessage error={isTooLong && t("tooLong")} />
      <Row gap={spacing.xs} style={styles.controls}>
        <IconButton
          icon={ImagePlus}
          label={t("photo.add")}
          tone={isChoosingPhoto ? "live" : "default"}
          aria-expanded={isChoosingPhoto}
          onPress={() => setIsChoosingPhoto(!isChoosingPhoto)}
        />
        <TextInput
          multiline
          accessibilityLabel={t("input")}
          placeholder={t("input")}
          value={draft.text}
          onChangeText={(newText) => updateMessageDraft(thread.id, { text: newText })}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[getFieldStyle({ isFocused, hasError: isTooLong }), styles.input]}
          {...INPUT_APPEARANCE}
        />
        <IconButton
          icon={SendHorizontal}
          label={t("send")}
          disabled={isEmpty || isTooLong}
          onPress={sendDraft}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: "flex-end" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 120,
    paddingHorizontal: spacing.md,
    paddingVertical: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    fontSize: typography.strong.fontSize
  },
  sendButton: { backgroundColor: gradients.primary[0] }
});
