import { StyleSheet, Text, View } from "react-native";

import Avatar from "@/components/Avatar";
import Card from "@/components/Card";
import KeyValueRow from "@/components/KeyValueRow";
import { colors, spacing, textStyles } from "@/designTokens";
import { getStatusLabel } from "@/domain/statuses";
import { useSession } from "@/hooks/useSession";

export default function AccountCard() {
  const { user, site } = useSession();
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar displayName={user.displayName} />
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
  text: { flex: 1, gap: 2 },
});
