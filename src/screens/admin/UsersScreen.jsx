import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import ActionBar from "@/components/ActionBar";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import RecordList from "@/components/RecordList";
import Screen from "@/components/Screen";
import SearchField from "@/components/SearchField";
import { spacing } from "@/designTokens";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { useUsers } from "@/hooks/useUsers";
import UserRow from "@/screens/admin/UserRow";

const EMPTY_STATE = {
  icon: "people-outline",
  title: "Nobody found",
  message: "Check the spelling, or invite them.",
};

/** A form that returns here passes the route parameter `confirmation`. */
export default function UsersScreen({ navigation, route }) {
  const [inputText, setInputText] = useState("");
  const users = useUsers(useDebouncedValue(inputText.trim()));
  const confirmation = route.params?.confirmation;

  useEffect(
    () => navigation.addListener("blur", () => navigation.setParams({ confirmation: undefined })),
    [navigation],
  );

  return (
    <Screen>
      <View style={styles.search}>
        <SearchField
          label="Search users"
          placeholder="Name or e-mail"
          value={inputText}
          onChangeText={setInputText}
        />
      </View>
      <RecordList
        query={users}
        renderItem={({ item }) => <UserRow user={item} />}
        empty={EMPTY_STATE}
        contentContainerStyle={styles.list}
      />
      <ActionBar>
        {confirmation ? <Notice tone="success" message={confirmation} /> : null}
        <Button
          label="Invite user"
          icon="person-add-outline"
          onPress={() => navigation.navigate("InviteUser")}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { padding: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingTop: spacing.sm },
});
