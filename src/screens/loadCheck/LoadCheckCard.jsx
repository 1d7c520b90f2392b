import { StyleSheet } from "react-native";

import Card from "@/components/Card";
import { getFaults, getVerdict, isShipmentOpen } from "@/domain/loadCheck";
import { useSiteTime } from "@/hooks/useSiteTime";
import DismissalRow from "@/screens/loadCheck/DismissalRow";
import DockRow from "@/screens/loadCheck/DockRow";
import FaultList from "@/screens/loadCheck/FaultList";
import LoadWarnings from "@/screens/loadCheck/LoadWarnings";
import SharedTruckRow from "@/screens/loadCheck/SharedTruckRow";
import VerdictPanel from "@/screens/loadCheck/VerdictPanel";

export default function LoadCheckCard({ shipment, query }) {
  const { formatRecentTime } = useSiteTime(shipment.siteId);
  const { data: loadCheck, freshness, fetchedAt } = query;
  const isOpen = isShipmentOpen(shipment);
  const otherShipments = loadCheck.shipments.slice(1);

  return (
    <Card style={styles.card}>
      <VerdictPanel
        verdict={getVerdict(loadCheck, freshness)}
        loadCheck={loadCheck}
        staleNote={
          isOpen && freshness === "stale"
            ? `Not live. Last checked ${formatRecentTime(fetchedAt)}.`
            : null
        }
      />
      <FaultList faults={getFaults(loadCheck)} shipment={shipment} />
      <LoadWarnings warnings={loadCheck.warnings} siteId={shipment.siteId} />
      {isOpen && <DockRow shipment={shipment} />}
      {otherShipments.map((otherShipment) => (
        <SharedTruckRow key={otherShipment.id} shipment={otherShipment} />
      ))}
      {loadCheck.dismissals.map((dismissal) => (
        <DismissalRow key={dismissal.id} dismissal={dismissal} siteId={shipment.siteId} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
});
