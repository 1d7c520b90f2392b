import Notice from "@/components/Notice";
import { formatMarkerCode } from "@/domain/markers";
import { useSession } from "@/hooks/useSession";

function describeFailure(failure, siteName) {
  const code = formatMarkerCode(failure.code);
  switch (failure.type) {
    case "not_registered":
      return {
        title: "Marker not registered",
        message: `No pallet at ${siteName} has the code ${code}.`,
      };
    case "contents_barcode":
      return {
        tone: "info",
        title: "That's a product or lot barcode",
        message: "Scan the pallet's own code. It usually starts with (00).",
      };
    case "offline":
      return {
        tone: "warning",
        title: "Can't check this code offline",
        message: `${code} isn't saved on this phone. Try again when the connection is back.`,
      };
    default:
      return { title: "Couldn't look up this code", message: failure.message };
  }
}

export default function ScanFailureNotice({ failure, action }) {
  const { site } = useSession();
  return <Notice {...describeFailure(failure, site.name)} action={action} />;
}
