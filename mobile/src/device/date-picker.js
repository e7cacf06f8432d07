import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";

/** @type {React.ComponentType<import("@/adapters").DatePickerProps>} */
export const DatePicker = Platform.select({ android: AndroidDatePicker, ios: IosDatePicker });

/** Android has no combined picker, so mode="datetime" opens a date dialog, then a time dialog. */
function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const openDialogs = useEffectEvent(() => {
    const openDialog = (options, onPick) =>
      DateTimePickerAndroid.open({
        ...options,
        onValueChange: (_event, date) => onPick(date),
        onDismiss: onCancel,
        onError: onCancel
      });
    const openTimeDialog = (date) => openDialog({ mode: "time", value: date }, onConfirm);

    openDialog(
      { mode: "date", value, minimumDate, maximumDate },
      mode === "datetime" ? openTimeDialog : onConfirm
    );
  });

  useEffect(() => {
    openDialogs();
    return () => {
      DateTimePickerAndroid.dismiss("date");
      DateTimePickerAndroid.dismiss("time");
    };
  }, []);

  return null;
}

/** The iOS picker is an inline view that reports each turn of a wheel, so a button confirms. */
function IosDatePicker({ title, value, onConfirm, onCancel, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(value);

  return (
    <Sheet visible title={title} isContentDraggable={false} onClose={onCancel}>
      <DateTimePicker
        {...pickerProps}
        value={date}
        onValueChange={(_event, newDate) => setDate(newDate)}
        display="spinner"
        themeVariant="dark"
        locale={i18n.language}
        style={styles.picker}
      />
      <Button label={t("job:done")} onPress={() => onConfirm(date)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" }
});
