import { useController } from "react-hook-form";

import ChoiceRow from "@/components/ChoiceRow";
import ChoiceGroup from "@/screens/admin/ChoiceGroup";

/** Offers `sites`. The value keeps the ids of the user's other sites. */
export default function SitesField({ control, sites, rules }) {
  const { field, fieldState } = useController({ control, name: "siteIds", rules });
  const siteIds = field.value;

  function toggleSite(siteId) {
    const otherSiteIds = siteIds.filter((id) => id !== siteId);
    field.onChange(siteIds.includes(siteId) ? otherSiteIds : [...siteIds, siteId]);
  }

  return (
    <ChoiceGroup role="group" label="Sites" error={fieldState.error?.message}>
      {sites.map(({ id, name }) => (
        <ChoiceRow
          key={id}
          role="checkbox"
          label={name}
          isChecked={siteIds.includes(id)}
          onPress={() => toggleSite(id)}
        />
      ))}
    </ChoiceGroup>
  );
}
