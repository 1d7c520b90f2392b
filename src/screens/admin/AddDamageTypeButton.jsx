import { useState } from "react";

import Button from "@/components/Button";
import { useDamageTypeActions } from "@/hooks/useDamageTypes";
import DamageTypeSheet from "@/screens/admin/DamageTypeSheet";

export default function AddDamageTypeButton() {
  const { createDamageType } = useDamageTypeActions();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Button label="Add damage type" icon="add" onPress={() => setIsAdding(true)} />
      <DamageTypeSheet
        isVisible={isAdding}
        title="New damage type"
        hint="Keep it short, such as “Broken strap”."
        onSave={createDamageType}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
