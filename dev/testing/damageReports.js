import { v4 as createUuid } from "uuid";

import { getAssetValues } from "@/domain/damageForm";
import { selectUser } from "@/store/sessionSlice";

/** Returns what the damage form passes to `submitReport`: by default two photos of LPN0001. */
export function buildReportInput({ fakeApi, store }, { photoCount = 2, ...fields } = {}) {
  const user = selectUser(store.getState());
  const { assets, damageTypes } = fakeApi.records;
  return {
    id: createUuid(),
    ...getAssetValues(assets[0]),
    typeId: damageTypes[0].id,
    typeLabel: damageTypes[0].label,
    severity: "major",
    note: "Hit by a forklift.",
    photos: Array.from({ length: photoCount }, (_, index) => ({
      id: createUuid(),
      uri: `file:///cache/Camera/${index}.jpg`,
    })),
    createdAt: new Date().toISOString(),
    createdBy: user.id,
    createdByName: user.displayName,
    ...fields,
  };
}
