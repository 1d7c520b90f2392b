import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import { useDevice } from "@/hooks/useDependencies";
import { selectIsForeground } from "@/store/connectionSlice";

const CHECKING_PERMISSION = { status: "checking", canAskAgain: false };
const UNREADABLE_PERMISSION = { status: "undetermined", canAskAgain: true };

async function getOrRequestPermission(camera) {
  const permission = await camera.getPermission();
  return permission.status === "undetermined" ? camera.requestPermission() : permission;
}

/**
 * Asks for the camera on first use, and reads the permission again on return from Settings.
 * `status` is "checking", "undetermined", "granted" or "denied".
 */
export function useCameraPermission() {
  const { camera } = useDevice();
  const isForeground = useSelector(selectIsForeground);
  const [permission, setPermission] = useState(CHECKING_PERMISSION);

  useEffect(() => {
    if (!isForeground) return;
    getOrRequestPermission(camera)
      .catch(() => UNREADABLE_PERMISSION)
      .then(setPermission);
  }, [camera, isForeground]);

  async function requestPermission() {
    setPermission(await camera.requestPermission());
  }

  return {
    status: permission.status,
    canAskAgain: permission.canAskAgain,
    requestPermission,
    openSettings: () => camera.openSettings(),
  };
}
