import { StyleSheet, Text, View } from "react-native";

import Icon from "@/components/Icon";
import ProgressBar from "@/components/ProgressBar";
import { colors, spacing, textStyles, tones } from "@/designTokens";
import { formatTruckCount } from "@/domain/loadCheckText";
import { VERDICT_DISPLAYS } from "@/screens/loadCheck/verdictDisplays";

// The headline is already large. Beyond this scale its longest word does not fit a small phone.
const MAX_HEADLINE_SCALE = 1.4;

function getPanelColors({ tone, isSolid }) {
  if (!tone) return { color: colors.text, backgroundColor: colors.surface };
  if (isSolid) return { color: colors.onPrimary, backgroundColor: tones[tone].text };
  return { color: tones[tone].text, backgroundColor: tones[tone].fill };
}

function LoadProgress({ loadCheck }) {
  const { loadedAssetCount, expectedAssetCount } = loadCheck;
  return (
    <>
      <Text role="heading" maxFontSizeMultiplier={MAX_HEADLINE_SCALE} style={styles.largeHeadline}>
        {formatTruckCount(loadCheck)}
      </Text>
      <ProgressBar
        label="Pallets on the truck"
        value={loadedAssetCount}
        total={expectedAssetCount}
        style={styles.progressBar}
      />
      <Text style={textStyles.body}>
        {loadedAssetCount === 0
          ? "None on the truck yet"
          : `${expectedAssetCount - loadedAssetCount} still to load`}
      </Text>
    </>
  );
}

function VerdictText({ display, loadCheck, color }) {
  return (
    <>
      <View style={styles.headlineRow}>
        <Icon name={display.icon} size={display.isSolid ? 36 : 28} color={color} />
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
          style={[display.isSolid ? styles.largeHeadline : styles.headline, { color }]}
        >
          {display.title}
        </Text>
      </View>
      {!display.isCountHidden && loadCheck.expectedAssetCount > 0 && (
        <Text
          style={[textStyles.heading, { color }]}
        >{`${formatTruckCount(loadCheck)} on the truck`}</Text>
      )}
      {display.message && <Text style={[textStyles.body, { color }]}>{display.message}</Text>}
    </>
  );
}

export default function VerdictPanel({ verdict, loadCheck, staleNote }) {
  const display = VERDICT_DISPLAYS[verdict];
  const { color, backgroundColor } = getPanelColors(display);
  return (
    <View
      aria-live="polite"
      // A flattened view has no native children whose changes TalkBack could announce.
      collapsable={false}
      style={[styles.panel, { backgroundColor }]}
    >
      <Text style={[textStyles.overline, display.tone && { color }]}>Load check</Text>
      {display.title ? (
        <VerdictText display={display} loadCheck={loadCheck} color={color} />
      ) : (
        <LoadProgress loadCheck={loadCheck} />
      )}
      {staleNote && (
        <Text style={[textStyles.bodyStrong, { color: display.tone ? color : tones.warning.text }]}>
          {staleNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.lg },
  headlineRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  headline: { ...textStyles.display, flexShrink: 1, fontSize: 26 },
  largeHeadline: { ...textStyles.display, flexShrink: 1, fontSize: 34 },
  progressBar: { height: 12, borderRadius: 6 },
});
