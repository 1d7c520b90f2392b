import { StyleSheet, View } from "react-native";

import StateMessage from "@/components/StateMessage";
import { colors } from "@/designTokens";

export default function CrashScreen({ resetErrorBoundary }) {
  return (
    <View style={styles.screen}>
      <StateMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Damage reports waiting to be sent are still saved on this phone."
        action={{ label: "Restart Docktally", onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
