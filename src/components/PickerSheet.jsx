import { StyleSheet, View } from "react-native";

import BottomSheet from "@/components/BottomSheet";
import ChoiceRow from "@/components/ChoiceRow";
import { colors, spacing } from "@/designTokens";

/** Offers `options` ({value, label, detail}) below `children`, and closes after a selection. */
export default function PickerSheet({
  isVisible,
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}) {
  function selectOption(option) {
    onSelect(option.value);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" style={styles.options}>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            detail={option.detail}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
            style={styles.option}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.lg },
  option: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
