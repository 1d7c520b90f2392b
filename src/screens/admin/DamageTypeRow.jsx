import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Card from "@/components/Card";
import ConfirmDialog from "@/components/ConfirmDialog";
import IconButton from "@/components/IconButton";
import Notice from "@/components/Notice";
import { colors, radii, spacing, textStyles } from "@/designTokens";
import { useDamageTypeActions } from "@/hooks/useDamageTypes";
import { useRequestState } from "@/hooks/useRequestState";
import DamageTypeSheet from "@/screens/admin/DamageTypeSheet";

export default function DamageTypeRow({ damageType: { id, label, active } }) {
  const { updateDamageType } = useDamageTypeActions();
  const [isRenaming, setIsRenaming] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [{ isPending, error }, toggleActive] = useRequestState(() =>
    updateDamageType(id, { active: !active }),
  );
  const actionLabel = active ? "Retire" : "Restore";

  function retireType() {
    setIsConfirming(false);
    toggleActive();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <IconButton
          icon="create-outline"
          color={colors.textSecondary}
          label={`Rename ${label}`}
          onPress={() => setIsRenaming(true)}
        />
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${label}`}
          variant="text"
          isLoading={isPending}
          onPress={active ? () => setIsConfirming(true) : toggleActive}
        />
      </View>
      {error && <Notice message={error.message} />}
      <DamageTypeSheet
        isVisible={isRenaming}
        title="Rename damage type"
        hint="Old reports show the new name too."
        savedLabel={label}
        onSave={(newLabel) => updateDamageType(id, { label: newLabel })}
        onClose={() => setIsRenaming(false)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Retire “${label}”?`}
        message="It stays on old reports but cannot be chosen for new ones. You can restore it later."
        confirmLabel="Yes, retire"
        onConfirm={retireType}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xs, borderRadius: radii.control },
  row: { flexDirection: "row", alignItems: "center" },
  label: {
    ...textStyles.bodyStrong,
    flex: 1,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
});
