import LoadingIndicator from "@/components/LoadingIndicator";
import StateMessage from "@/components/StateMessage";
import { isConnectionFailure } from "@/lib/httpError";

function describeError(error) {
  if (isConnectionFailure(error)) {
    return {
      icon: "cloud-offline-outline",
      title: "Unavailable offline",
      message: "This isn't saved on the phone yet. It loads when the connection is back.",
    };
  }
  if (error.status === 404) {
    return {
      icon: "help-circle-outline",
      title: "Not found",
      message: "It doesn't exist, or it belongs to a site you can't access.",
    };
  }
  return { icon: "alert-circle-outline", title: "Couldn't load this", message: error.message };
}

/** The loading, offline or error state of a query that has no data yet. */
export default function QueryFallback({ query }) {
  if (!query.error) return <LoadingIndicator />;
  return (
    <StateMessage
      {...describeError(query.error)}
      action={{ label: "Try again", onPress: query.refetch }}
    />
  );
}
