import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Text } from "react-native";

import Card from "@/components/Card";
import DiscardChangesDialog from "@/components/DiscardChangesDialog";
import FormScreen from "@/components/FormScreen";
import FormSubmitButton from "@/components/FormSubmitButton";
import { textStyles } from "@/designTokens";
import { describeDockAssignment } from "@/domain/loadCheckText";
import { joinDetails } from "@/domain/text";
import { useAssignDock } from "@/hooks/useLoadCheck";
import { useSiteTime } from "@/hooks/useSiteTime";
import { setServerErrors } from "@/lib/formErrors";
import DockChangeTabs from "@/screens/loadCheck/DockChangeTabs";
import DockField from "@/screens/loadCheck/DockField";
import { getInitialValues, getStartedAt, isInFuture } from "@/screens/loadCheck/dockFormValues";
import StartTimeFields from "@/screens/loadCheck/StartTimeFields";

export default function DockAssignmentForm({ shipment }) {
  const navigation = useNavigation();
  const assignDock = useAssignDock(shipment.id);
  const { timeZone, formatRecentTime } = useSiteTime(shipment.siteId);
  const form = useForm({ defaultValues: getInitialValues(shipment, timeZone) });
  const { control } = form;
  const { isDirty, isSubmitSuccessful } = form.formState;
  const startsNow = useWatch({ control, name: "startsNow" });

  function validateStartTime(_startTime, values) {
    const startedAt = getStartedAt(values, shipment, timeZone);
    return (
      startedAt === shipment.dockStartedAt ||
      !isInFuture(startedAt) ||
      "Choose a time that has passed"
    );
  }

  const submitForm = form.handleSubmit((values) =>
    assignDock({
      dock: values.dock.trim(),
      startedAt: getStartedAt(values, shipment, timeZone),
    }).catch((error) => setServerErrors(form, error)),
  );

  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  return (
    <FormScreen
      footer={<FormSubmitButton control={control} label="Save dock" onPress={submitForm} />}
    >
      <Card title={joinDetails(shipment.number, shipment.truckPlate)}>
        <Text style={textStyles.title}>{describeDockAssignment(shipment, formatRecentTime)}</Text>
      </Card>
      <DockChangeTabs control={control} shipment={shipment} />
      <DockField control={control} shipment={shipment} />
      {!startsNow && <StartTimeFields control={control} validateStartTime={validateStartTime} />}
      <DiscardChangesDialog hasChanges={isDirty && !isSubmitSuccessful} />
    </FormScreen>
  );
}
