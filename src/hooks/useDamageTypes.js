import { useSelector } from "react-redux";

import { useRemoteData } from "@/hooks/useRemoteData";
import { damageTypesApi } from "@/services/damageTypesApi";
import { selectSiteId } from "@/store/sessionSlice";

const { endpoints } = damageTypesApi;

/** Lists the active and retired types of `siteId`, by default those of the selected site. */
export function useDamageTypes(siteId) {
  const selectedSiteId = useSelector(selectSiteId);
  return useRemoteData(endpoints.listDamageTypes, { siteId: siteId ?? selectedSiteId });
}

export function useDamageTypeActions() {
  const siteId = useSelector(selectSiteId);
  const [createType] = endpoints.createDamageType.useMutation();
  const [updateType] = endpoints.updateDamageType.useMutation();
  return {
    createDamageType: (label) => createType({ siteId, label }).unwrap(),
    updateDamageType: (id, changes) => updateType({ id, ...changes }).unwrap(),
  };
}
