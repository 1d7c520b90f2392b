import { useState } from "react";

import MediaModal from "@/components/MediaModal";
import PhotoViewer from "@/components/PhotoViewer";
import { getEvidenceSubject, listStills, listStillsForClip } from "@/domain/evidence";
import { formatDock, joinDetails } from "@/domain/text";
import { useSiteTime } from "@/hooks/useSiteTime";
import ClipPlayer from "@/screens/evidence/ClipPlayer";

/** Shows `item`, one of a shipment's `evidence`, full screen. */
export default function EvidenceViewer({ item, evidence, onClose }) {
  const { formatDateTime } = useSiteTime(item.siteId);
  const [openStill, setOpenStill] = useState(null);
  // Fixed on opening, so that a still that arrives late does not shift the one on screen.
  const [stills] = useState(() => listStills(evidence));
  const formatCaption = ({ dock, capturedAt }) =>
    joinDetails(formatDock(dock), formatDateTime(capturedAt));

  if (item.kind === "image") {
    const photos = stills.map((still) => ({
      path: still.mediaUrl,
      label: getEvidenceSubject(still),
      caption: formatCaption(still),
    }));
    const initialIndex = stills.findIndex((still) => still.id === item.id);
    return <PhotoViewer photos={photos} initialIndex={initialIndex} onClose={onClose} />;
  }

  return (
    <MediaModal title={getEvidenceSubject(item)} caption={formatCaption(item)} onClose={onClose}>
      <ClipPlayer
        clip={item}
        stills={listStillsForClip(evidence, item)}
        onOpenStill={setOpenStill}
      />
      {openStill && (
        <EvidenceViewer item={openStill} evidence={evidence} onClose={() => setOpenStill(null)} />
      )}
    </MediaModal>
  );
}
