import { useState } from "react";

import ActionBar from "@/components/ActionBar";
import Button from "@/components/Button";
import { PROOF_PDF, PROOF_ZIP } from "@/domain/documents";
import { useSession } from "@/hooks/useSession";
import DocumentSheet from "@/screens/sharing/DocumentSheet";

export default function ShareProofBar({ shipment }) {
  const { canSupervise } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!canSupervise) return null;

  return (
    <>
      <ActionBar>
        <Button label="Share proof" icon="share-outline" onPress={() => setIsSheetOpen(true)} />
      </ActionBar>
      {isSheetOpen && (
        <DocumentSheet
          shipment={shipment}
          documentTypes={[PROOF_PDF, PROOF_ZIP]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
