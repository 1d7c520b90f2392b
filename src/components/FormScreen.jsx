import { useHeaderHeight } from "@react-navigation/elements";
import { KeyboardAvoidingView, StyleSheet } from "react-native";

import ActionBar from "@/components/ActionBar";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";

/** A screen whose fields scroll and whose `footer` stays above the keyboard. */
export default function FormScreen({ footer, scrollRef, children }) {
  const headerHeight = useHeaderHeight();
  return (
    <Screen>
      {/* Android draws edge to edge and does not resize the window, so it needs the padding too. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.form}
      >
        <ScrollContent ref={scrollRef}>{children}</ScrollContent>
        {footer && <ActionBar>{footer}</ActionBar>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
