import QueryFallback from "@/components/QueryFallback";
import Screen from "@/components/Screen";
import { useShipment } from "@/hooks/useShipments";
import DockAssignmentForm from "@/screens/loadCheck/DockAssignmentForm";

export default function DockAssignmentScreen({ route }) {
  const query = useShipment(route.params.shipmentId);
  if (query.data) return <DockAssignmentForm shipment={query.data} />;
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}
