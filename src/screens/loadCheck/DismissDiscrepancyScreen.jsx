import { useEffect } from "react";
import { useForm } from "react-hook-form";

import Card from "@/components/Card";
import DiscardChangesDialog from "@/components/DiscardChangesDialog";
import FormScreen from "@/components/FormScreen";
import FormSubmitButton from "@/components/FormSubmitButton";
import FormTextField from "@/components/FormTextField";
import { useDismissDiscrepancy } from "@/hooks/useLoadCheck";
import { setServerErrors } from "@/lib/formErrors";
import FaultSummary from "@/screens/loadCheck/FaultSummary";

const MAX_NOTE_LENGTH = 500;
const NOTE_RULES = { validate: (note) => note.trim() !== "" || "Say why this can be dismissed" };

export default function DismissDiscrepancyScreen({ navigation, route }) {
  const { fault, shipmentId, siteId } = route.params;
  const dismissDiscrepancy = useDismissDiscrepancy(shipmentId);
  const form = useForm({ defaultValues: { note: "" } });
  const { isDirty, isSubmitSuccessful } = form.formState;

  const submitForm = form.handleSubmit(({ note }) =>
    dismissDiscrepancy(fault.id, note.trim()).catch((error) => setServerErrors(form, error)),
  );

  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  return (
    <FormScreen
      footer={<FormSubmitButton control={form.control} label="Dismiss" onPress={submitForm} />}
    >
      <Card>
        <FaultSummary fault={fault} shipmentId={shipmentId} siteId={siteId} />
      </Card>
      <FormTextField
        control={form.control}
        name="note"
        rules={NOTE_RULES}
        label="Note"
        placeholder="Why is this not a problem?"
        hint="Your name and this note go in the proof of load. No count changes."
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <DiscardChangesDialog hasChanges={isDirty && !isSubmitSuccessful} />
    </FormScreen>
  );
}
