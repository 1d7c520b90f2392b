import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { KeyboardAvoidingView, ScrollView, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Notice from "@/components/Notice";
import { colors, radii, spacing, textStyles } from "@/designTokens";
import { useSession } from "@/hooks/useSession";
import BrandHeader from "@/screens/auth/BrandHeader";
import SignInForm from "@/screens/auth/SignInForm";
import UnsentReportsNotice from "@/screens/auth/UnsentReportsNotice";

export default function SignInScreen() {
  const { wasRevoked } = useSession();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <BrandHeader />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.xxl }]}>
          <Text role="heading" style={textStyles.title}>
            Sign in
          </Text>
          {wasRevoked && (
            <Notice tone="info" message="You were signed out. Sign in again to continue." />
          )}
          <UnsentReportsNotice />
          <SignInForm />
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
