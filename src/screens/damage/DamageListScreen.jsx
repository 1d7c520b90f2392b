import { useState } from "react";
import { StyleSheet } from "react-native";

import IconButton from "@/components/IconButton";
import Screen from "@/components/Screen";
import { colors, radii, spacing } from "@/designTokens";
import { useSession } from "@/hooks/useSession";
import DamageFilters from "@/screens/damage/DamageFilters";
import DamageReportList from "@/screens/damage/DamageReportList";

function SiteReports({ siteId }) {
  const [filters, setFilters] = useState({});
  const empty = Object.values(filters).some(Boolean)
    ? {
        icon: "search-outline",
        title: "No reports found",
        message: "No report at this site matches the filters.",
        action: { label: "Show all reports", onPress: () => setFilters({}) },
      }
    : {
        icon: "shield-checkmark-outline",
        title: "No damage reported",
        message: "If you find a damaged pallet, scan it or tap + to report it.",
      };

  return (
    <>
      <DamageFilters filters={filters} onChange={setFilters} />
      {/* The key resets the scroll position when the filters change. */}
      <DamageReportList
        key={JSON.stringify(filters)}
        filters={{ siteId, ...filters }}
        empty={empty}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

export default function DamageListScreen({ navigation }) {
  const { site } = useSession();
  return (
    <Screen
      title="Damage"
      titleAction={
        <IconButton
          icon="add"
          label="New report"
          color={colors.onPrimary}
          onPress={() => navigation.navigate("DamageForm")}
          style={styles.newButton}
        />
      }
    >
      {/* The key clears the filters, since a damage type belongs to one site. */}
      <SiteReports key={site.id} siteId={site.id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  newButton: { borderRadius: radii.control, backgroundColor: colors.primary },
  list: { paddingTop: spacing.sm },
});
