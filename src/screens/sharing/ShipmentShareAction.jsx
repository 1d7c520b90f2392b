import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState } from "react";

import IconButton from "@/components/IconButton";
import { LABELS_PDF, PROOF_PDF, PROOF_ZIP } from "@/domain/documents";
import { useSession } from "@/hooks/useSession";
import DocumentSheet from "@/screens/sharing/DocumentSheet";

/**
 * Puts a share button in the screen's header. It offers the proof as well as the labels, because
 * a site without cameras has no evidence with which to open the Proof of load screen.
 */
export default function ShipmentShareAction({ shipment, hasPallets }) {
  const navigation = useNavigation();
  const { canSupervise } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const documentTypes = [
    ...(canSupervise ? [PROOF_PDF, PROOF_ZIP] : []),
    ...(hasPallets ? [LABELS_PDF] : []),
  ];
  const hasDocuments = documentTypes.length > 0;

  useLayoutEffect(() => {
    const renderButton = () => (
      <IconButton icon="share-outline" label="Share" onPress={() => setIsSheetOpen(true)} />
    );
    navigation.setOptions({ headerRight: hasDocuments ? renderButton : undefined });
  }, [navigation, hasDocuments]);

  if (!isSheetOpen) return null;
  return (
    <DocumentSheet
      shipment={shipment}
      documentTypes={documentTypes}
      onClose={() => setIsSheetOpen(false)}
    />
  );
}
