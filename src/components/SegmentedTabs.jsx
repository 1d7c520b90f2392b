import { Pressable, StyleSheet, Text, View } from "react-native";

import { colors, PRESSED_OPACITY, radii, spacing, textStyles, TOUCH_TARGET } from "@/designTokens";

export default function SegmentedTabs({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selectedTab,
              pressed && styles.pressed,
            ]}
          >
            <Text style={[styles.label, isSelected && styles.selectedLabel]}>{option.label}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control - 1,
  },
  selectedTab: { backgroundColor: colors.primary },
  pressed: { opacity: PRESSED_OPACITY },
  label: { ...textStyles.secondary, fontWeight: "700" },
  selectedLabel: { color: colors.onPrimary },
});
