/**
 * How each result of getVerdict is shown. A solid fill is kept for the verdicts that call for
 * action at the door. Without a `title`, the count is the headline.
 */
export const VERDICT_DISPLAYS = {
  empty: {
    icon: "cube-outline",
    title: "Nothing to load yet",
    message: "The WMS has listed no pallets.",
  },
  inProgress: {},
  ready: { tone: "success", isSolid: true, icon: "checkmark-circle", title: "Ready to close" },
  confirming: { tone: "neutral", icon: "sync", title: "Checking…" },
  unconfirmed: { tone: "warning", icon: "cloud-offline", title: "Can't confirm the load" },
  unchecked: {
    tone: "warning",
    icon: "help-circle",
    title: "All loaded, truck not checked",
    message: "Without a dock, a wrong pallet on this truck goes unnoticed.",
  },
  blocked: { tone: "danger", isSolid: true, icon: "hand-left", title: "Do not close" },
  departedComplete: { tone: "success", icon: "checkmark-done", title: "Left complete" },
  departedUnchecked: {
    tone: "neutral",
    icon: "help-circle",
    title: "Left unchecked",
    message: "The truck was not checked for wrong pallets.",
  },
  departedWithFaults: { tone: "danger", icon: "alert-circle", title: "Left with problems" },
  cancelled: {
    tone: "neutral",
    icon: "close-circle",
    title: "Shipment cancelled",
    isCountHidden: true,
  },
  cancelledWithFaults: {
    tone: "danger",
    icon: "alert-circle",
    title: "Shipment cancelled",
    message: "These pallets still need attention.",
    isCountHidden: true,
  },
};
