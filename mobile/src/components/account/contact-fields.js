import Trash from "lucide-react-native/icons/trash";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { FormTextField } from "@/components/form/form-text-field";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";

import { MAX_CONTACT_COUNT } from "./schemas";

/** The `contacts` field array of a form: one card per emergency contact. */
export function ContactFields({ control }) {
  const { t } = useTranslation("profile", { keyPrefix: "contacts" });
  const { fields, append, remove } = useFieldArray({ control, name: "contacts" });

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row>
            <AppText variant="strong" style={styles.title}>
              {t("item", { number: index + 1 })}
            </AppText>
            <IconButton
              icon={Trash}
              tone="muted"
              label={t("remove", { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <FormTextField
            control={control}
            name={`contacts.${index}.label`}
            label={t("name")}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name={`contacts.${index}.phone`}
            label={t("phone")}
            keyboardType="phone-pad"
            autoComplete="off"
          />
        </Card>
      ))}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button
          variant="secondary"
          icon={UserRoundPlus}
          label={t("add")}
          onPress={() => append({ label: "", phone: "" })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 }
});
