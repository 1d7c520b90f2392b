import { Text } from "react-native";

import { textStyles } from "@/designTokens";

export default function SectionLabel({ children, style }) {
  return (
    <Text role="heading" style={[textStyles.overline, style]}>
      {children}
    </Text>
  );
}
