import { StyleSheet, Text, View } from "react-native";

import Button from "@/components/Button";
import Icon from "@/components/Icon";
import { spacing, textStyles, tones } from "@/designTokens";
import { useConnectionState } from "@/hooks/useConnectionState";
import { usePendingAction } from "@/hooks/usePendingAction";
import { useSession } from "@/hooks/useSession";
import { useSiteTime } from "@/hooks/useSiteTime";

function getCause(isOnline, isServerReachable) {
  if (!isOnline) return "Offline";
  return isServerReachable ? "Live updates paused · Reconnecting" : "Can't reach the server";
}

export default function ConnectionBanner() {
  const { site } = useSession();
  const { isOnline, isServerReachable, isSocketInterrupted, lastSyncedAt, syncData } =
    useConnectionState();
  const { formatRecentTime } = useSiteTime();
  const [isRetrying, runRetry] = usePendingAction(syncData);
  if (!site || (isServerReachable && !isSocketInterrupted)) return null;

  const cause = getCause(isOnline, isServerReachable);
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" color={tones.warning.text} />
      <Text aria-live="polite" style={styles.text}>
        {lastSyncedAt ? `${cause} · Last synced ${formatRecentTime(lastSyncedAt)}` : cause}
      </Text>
      {isOnline && !isServerReachable && (
        <Button
          label="Retry"
          accessibilityLabel="Retry connection"
          variant="text"
          isLoading={isRetrying}
          onPress={runRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: tones.warning.text,
    backgroundColor: tones.warning.fill,
  },
  text: {
    ...textStyles.secondary,
    flex: 1,
    paddingVertical: spacing.sm,
    fontWeight: "600",
    color: tones.warning.text,
  },
});
