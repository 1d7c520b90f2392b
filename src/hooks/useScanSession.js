import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useDispatch } from "react-redux";

import { useDevice } from "@/hooks/useDependencies";
import { createScanSession } from "@/lib/scanSession";
import { findAssetByCode } from "@/offline/assetLookup";

/** Looks up the codes that the focused screen receives, and opens Asset detail for a match. */
export function useScanSession() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const sessionRef = useRef(null);
  const [isSearching, setIsSearching] = useState(false);
  const [failure, setFailure] = useState(null);

  useFocusEffect(
    useCallback(() => {
      sessionRef.current = createScanSession({
        findAsset: (code, options) => dispatch(findAssetByCode(code, options)),
        onSearchingChange: setIsSearching,
        onFailureChange(nextFailure) {
          if (nextFailure) haptics.notifyError();
          setFailure(nextFailure);
        },
        onAssetFound(asset) {
          haptics.notifySuccess();
          // On Asset detail this replaces the parameters, so Back still leaves in one step.
          navigation.navigate("AssetDetail", { assetId: asset.id });
        },
      });
      return sessionRef.current.stopSession;
    }, [dispatch, haptics, navigation]),
  );

  return {
    isSearching,
    failure,
    submitCameraCode: (code) => sessionRef.current.submitCameraCode(code),
    submitTypedCode: (code) => sessionRef.current.submitTypedCode(code),
    dismissFailure: () => sessionRef.current.dismissFailure(),
  };
}
