import { StyleSheet, Text, View } from "react-native";

import Avatar from "@/components/Avatar";
import SplitRow from "@/components/SplitRow";
import StatusTag from "@/components/StatusTag";
import { spacing, textStyles } from "@/designTokens";
import { getStatusLabel } from "@/domain/statuses";
import { joinDetails } from "@/domain/text";
import { getSharedSites, getUserStatus } from "@/domain/users";
import { useSession } from "@/hooks/useSession";

export default function UserSummary({ user }) {
  const { user: admin } = useSession();
  const status = getUserStatus(user);
  const isActive = status === "active";
  const shownSites = admin.sites.length > 1 ? getSharedSites(admin, user.siteIds) : [];

  return (
    <View style={styles.summary}>
      <Avatar displayName={user.displayName} isMuted={!isActive} />
      <View style={styles.text}>
        <SplitRow>
          <Text style={styles.name}>
            {user.id === admin.id ? `${user.displayName} (you)` : user.displayName}
          </Text>
          {!isActive && <StatusTag status={status} />}
        </SplitRow>
        <Text style={textStyles.secondary}>{user.email}</Text>
        <Text style={textStyles.caption}>
          {joinDetails(getStatusLabel(user.role), ...shownSites.map((site) => site.name))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  name: { ...textStyles.bodyStrong, flexShrink: 1 },
});
