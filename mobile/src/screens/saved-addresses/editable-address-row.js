import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useDeleteSavedAddress } from "@/api/addresses";
import { getSavedAddressName, SavedAddressRow } from "@/components/address/saved-address";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";

export function EditableAddressRow({ address, onEdit }) {
  const { t } = useTranslation("savedAddresses");
  const deleteAddress = useDeleteSavedAddress();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const name = getSavedAddressName(address);

  return (
    <Row>
      <View style={styles.address}>
        <SavedAddressRow
          address={address}
          trailing={null}
          accessibilityHint={t("editHint")}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon={Trash}
        tone="muted"
        label={t("remove.open", { name })}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t("remove.title", { name })}
        message={address.label}
        confirmLabel={t("remove.confirm")}
        onConfirm={() => deleteAddress.mutateAsync(address.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  address: { flex: 1 }
});
