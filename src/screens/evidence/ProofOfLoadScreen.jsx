import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import RecordList from "@/components/RecordList";
import Screen from "@/components/Screen";
import { spacing, textStyles } from "@/designTokens";
import { formatEvidenceCounts, getEvidenceWarning, groupEvidence } from "@/domain/evidence";
import { joinDetails } from "@/domain/text";
import { useShipment, useShipmentAssets, useShipmentEvidence } from "@/hooks/useShipments";
import EvidenceCard from "@/screens/evidence/EvidenceCard";
import EvidenceViewer from "@/screens/evidence/EvidenceViewer";
import ShareProofBar from "@/screens/sharing/ShareProofBar";

const EMPTY_MESSAGE = {
  icon: "videocam-outline",
  message: "No video or stills yet – they appear once a dock camera records a load.",
};

export default function ProofOfLoadScreen({ route }) {
  const { shipmentId } = route.params;
  const { data: shipment } = useShipment(shipmentId);
  const { data: manifest } = useShipmentAssets(shipmentId);
  const evidenceQuery = useShipmentEvidence(shipmentId);
  const evidence = evidenceQuery.data;
  const [openItem, setOpenItem] = useState(null);

  const header = shipment && (
    <View style={styles.header}>
      <Text style={textStyles.title}>{joinDetails(shipment.number, shipment.destination)}</Text>
      <Text style={textStyles.secondary}>
        {joinDetails(shipment.truckPlate, evidence && formatEvidenceCounts(evidence))}
      </Text>
    </View>
  );

  return (
    <Screen>
      <RecordList
        query={evidenceQuery}
        data={evidence && groupEvidence(evidence)}
        renderItem={({ item: group }) => (
          <EvidenceCard
            title={group.subject}
            dock={group.dock}
            items={group.items}
            warning={manifest && getEvidenceWarning(group.items[0], manifest)}
            onOpen={setOpenItem}
          />
        )}
        header={header}
        empty={EMPTY_MESSAGE}
        // Each rendered card downloads its thumbnails.
        initialNumToRender={5}
        windowSize={5}
      />
      {shipment && <ShareProofBar shipment={shipment} />}
      {openItem && evidence && (
        <EvidenceViewer item={openItem} evidence={evidence} onClose={() => setOpenItem(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.sm },
});
