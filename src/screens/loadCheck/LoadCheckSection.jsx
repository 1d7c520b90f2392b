import { useIsFocused } from "@react-navigation/native";

import Card from "@/components/Card";
import LoadingIndicator from "@/components/LoadingIndicator";
import Notice from "@/components/Notice";
import { isAtLoadingStage } from "@/domain/loadCheck";
import { useDevice } from "@/hooks/useDependencies";
import { useHideAlertsOnMount } from "@/hooks/useLoadAlerts";
import { useLoadCheck } from "@/hooks/useLoadCheck";
import { isConnectionFailure } from "@/lib/httpError";
import LoadCheckCard from "@/screens/loadCheck/LoadCheckCard";

function LoadCheckFallback({ query }) {
  if (!query.error) {
    return (
      <Card title="Load check">
        <LoadingIndicator />
      </Card>
    );
  }
  if (isConnectionFailure(query.error)) {
    return (
      <Notice
        tone="warning"
        title="Load check unavailable"
        message="It loads when the connection is back."
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title="Load check unavailable"
      message={query.error.message}
      action={{ label: "Check again", onPress: query.refetch }}
    />
  );
}

export default function LoadCheckSection({ shipment }) {
  const { KeepAwake } = useDevice();
  const isFocused = useIsFocused();
  const query = useLoadCheck(shipment);
  useHideAlertsOnMount(shipment.id);

  return (
    <>
      {isFocused && isAtLoadingStage(shipment) && <KeepAwake />}
      {query.data ? (
        <LoadCheckCard shipment={shipment} query={query} />
      ) : (
        <LoadCheckFallback query={query} />
      )}
    </>
  );
}
