import BottomSheet from "@/components/BottomSheet";
import MenuGroup from "@/components/MenuGroup";
import MenuRow from "@/components/MenuRow";
import Notice from "@/components/Notice";
import { useConnectionState } from "@/hooks/useConnectionState";
import { useDocumentSharing } from "@/hooks/useDocumentSharing";
import DownloadProgress from "@/screens/sharing/DownloadProgress";

/**
 * Offers `documentTypes` for sharing. Mount it to open it. Only the user closes it: iOS can report
 * a share as finished while the share sheet is still up, and a modal that is unmounted then
 * dismisses that sheet instead of itself and blocks the app.
 */
export default function DocumentSheet({ shipment, documentTypes, onClose }) {
  const { download, shareDocument } = useDocumentSharing(shipment);
  const { isOnline } = useConnectionState();

  function renderContent() {
    if (download?.progress) return <DownloadProgress {...download} onCancel={onClose} />;
    if (!isOnline) {
      return (
        <Notice
          tone="neutral"
          title="Unavailable offline"
          message="Connect to Wi-Fi or mobile data to share this shipment's files."
        />
      );
    }
    return (
      <>
        {download?.hasFailed && (
          <Notice
            title="Couldn't share the file"
            message="Check the connection and the free space on this phone."
            action={{ label: "Try again", onPress: () => shareDocument(download.documentType) }}
          />
        )}
        <MenuGroup>
          {documentTypes.map((documentType) => (
            <MenuRow
              key={documentType.route}
              icon={documentType.icon}
              label={documentType.label}
              detail={documentType.description}
              onPress={() => shareDocument(documentType)}
            />
          ))}
        </MenuGroup>
      </>
    );
  }

  return (
    <BottomSheet isVisible title={`Share ${shipment.number}`} onClose={onClose}>
      {renderContent()}
    </BottomSheet>
  );
}
