import { useState } from "react";
import { StyleSheet, View } from "react-native";

import ActionBar from "@/components/ActionBar";
import RecordList from "@/components/RecordList";
import Screen from "@/components/Screen";
import SectionLabel from "@/components/SectionLabel";
import SegmentedTabs from "@/components/SegmentedTabs";
import SiteSwitcher from "@/components/SiteSwitcher";
import SplitRow from "@/components/SplitRow";
import { spacing } from "@/designTokens";
import { useDamageTypes } from "@/hooks/useDamageTypes";
import { useSession } from "@/hooks/useSession";
import AddDamageTypeButton from "@/screens/admin/AddDamageTypeButton";
import DamageTypeRow from "@/screens/admin/DamageTypeRow";

const TABS = [
  { value: "active", label: "In use" },
  { value: "retired", label: "Retired" },
];

const EMPTY_STATES_BY_TAB = {
  active: {
    icon: "pricetags-outline",
    title: "No damage types in use",
    message: "Nobody can report damage until you add or restore one.",
  },
  retired: {
    icon: "archive-outline",
    title: "Nothing retired",
    message: "A retired type stays on old reports but cannot be chosen for new ones.",
  },
};

export default function DamageTypesScreen() {
  const { user, site } = useSession();
  const [tab, setTab] = useState("active");
  const query = useDamageTypes();
  const isActiveTab = tab === "active";
  const damageTypes = query.data?.filter(({ active }) => active === isActiveTab);

  return (
    <Screen>
      <View style={styles.header}>
        <SplitRow>
          <SectionLabel>{site.name}</SectionLabel>
          {user.sites.length > 1 && <SiteSwitcher />}
        </SplitRow>
        <SegmentedTabs options={TABS} value={tab} onChange={setTab} />
      </View>
      <RecordList
        query={{ ...query, data: damageTypes }}
        renderItem={({ item }) => <DamageTypeRow damageType={item} />}
        empty={EMPTY_STATES_BY_TAB[tab]}
        contentContainerStyle={styles.list}
      />
      {isActiveTab && (
        <ActionBar>
          <AddDamageTypeButton />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  list: { paddingTop: spacing.sm },
});
