import { ActivityIndicator, StyleSheet } from "react-native";

import Card from "@/components/Card";
import ScrollContent from "@/components/ScrollContent";
import StateMessage from "@/components/StateMessage";
import { colors } from "@/designTokens";
import { useClipPlayback } from "@/hooks/useClipPlayback";
import { useDevice } from "@/hooks/useDependencies";
import EvidenceCard from "@/screens/evidence/EvidenceCard";

/** Plays `clip`, and offers `stills` when it cannot be played. */
export default function ClipPlayer({ clip, stills, onOpenStill }) {
  const { VideoPlayer } = useDevice();
  const { status, playerProps, retryPlayback } = useClipPlayback(clip);

  if (status === "loading") {
    return (
      <ActivityIndicator
        aria-label="Loading video"
        size="large"
        color={colors.onPrimary}
        style={styles.player}
      />
    );
  }
  if (status === "ready") {
    return <VideoPlayer label="Load video" style={styles.player} {...playerProps} />;
  }
  return (
    <ScrollContent>
      <Card>
        {status === "offline" ? (
          <StateMessage
            icon="cloud-offline-outline"
            title="Unavailable offline"
            message="A video is saved on the phone once you have watched it online."
          />
        ) : (
          <StateMessage
            icon="videocam-off-outline"
            message="The clip didn't load from the server."
            action={{ label: "Video unavailable, retry", icon: "refresh", onPress: retryPlayback }}
          />
        )}
      </Card>
      {stills.length > 0 && (
        <EvidenceCard title="Still frames" items={stills} onOpen={onOpenStill} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, width: "100%", minHeight: 0 },
});
