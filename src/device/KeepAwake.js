import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while it is mounted. */
export default function KeepAwake() {
  // On Android, deactivation rejects once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
