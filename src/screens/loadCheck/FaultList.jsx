import { useState } from "react";
import { StyleSheet } from "react-native";

import Button from "@/components/Button";
import { colors } from "@/designTokens";
import FaultRow from "@/screens/loadCheck/FaultRow";

const COLLAPSED_ROW_COUNT = 5;

export default function FaultList({ faults, shipment }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFaults = isExpanded ? faults : faults.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      {visibleFaults.map((fault) => (
        <FaultRow key={fault.id} fault={fault} shipment={shipment} />
      ))}
      {visibleFaults.length < faults.length && (
        <Button
          label={`Show all ${faults.length}`}
          variant="text"
          onPress={() => setIsExpanded(true)}
          style={styles.expandButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { borderTopWidth: 1, borderTopColor: colors.border },
});
