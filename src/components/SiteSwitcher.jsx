import { useState } from "react";

import Chip from "@/components/Chip";
import PickerSheet from "@/components/PickerSheet";
import { useSession } from "@/hooks/useSession";

export default function SiteSwitcher() {
  const { user, site, switchSite } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon="swap-horizontal"
        label="Site"
        accessibilityLabel="Switch site"
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isVisible={isOpen}
        title="Switch site"
        options={user.sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={site.id}
        onSelect={switchSite}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
