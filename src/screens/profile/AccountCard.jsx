import { StyleSheet, Text, View } from "react-native";

import Card from "@/components/Card";
import Icon from "@/components/Icon";
import KeyValueRow from "@/components/KeyValueRow";
import { colors, radii, spacing, textStyles } from "@/designTokens";
import { getStatusLabel } from "@/domain/statuses";
import { useSession } from "@/hooks/useSession";

export default function AccountCard() {
  const { user, site } = useSession();
  return (
    <Card>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <Icon name="person" size={26} color={colors.onPrimary} />
        </View>
        <View style={styles.text}>
          <Text style={textStyles.heading}>{user.displayName}</Text>
          <Text style={textStyles.secondary}>{user.email}</Text>
        </View>
      </View>
      <KeyValueRow label="Role" value={getStatusLabel(user.role)} />
      <KeyValueRow label="Site" value={site.name} />
      <KeyValueRow label="Times shown in" value={site.timezone.replaceAll("_", " ")} />
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: 2 },
});
