import { useRef, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet, Text } from "react-native";
import { v4 as createUuid } from "uuid";

import FormScreen from "@/components/FormScreen";
import FormSubmitButton from "@/components/FormSubmitButton";
import Notice from "@/components/Notice";
import { colors, textStyles } from "@/designTokens";
import { EMPTY_VALUES } from "@/domain/damageForm";
import { describeUploadJob } from "@/domain/uploadJobs";
import { useDevice } from "@/hooks/useDependencies";
import { useSession } from "@/hooks/useSession";
import { useUploadActions, useUploadJob } from "@/hooks/useUploadQueue";
import { setServerErrors } from "@/lib/formErrors";
import DamageFormExit from "@/screens/damage/form/DamageFormExit";
import DamageTypeField from "@/screens/damage/form/DamageTypeField";
import NoteField from "@/screens/damage/form/NoteField";
import PalletField from "@/screens/damage/form/PalletField";
import PhotosField from "@/screens/damage/form/PhotosField";
import SeverityField from "@/screens/damage/form/SeverityField";
import ShipmentField from "@/screens/damage/form/ShipmentField";

const TOP_FIELD_NAMES = ["wmsId", "shipmentId", "photos"];
const STORAGE_ERROR = {
  message: "The report couldn't be saved on this phone. Free up some storage and submit it again.",
  fields: {},
};

export default function DamageForm({ initialValues }) {
  const { user } = useSession();
  const { haptics } = useDevice();
  const { submitReport } = useUploadActions();
  const [reportId] = useState(() => initialValues.id ?? createUuid());
  const job = useUploadJob(reportId);
  const [savedReport, setSavedReport] = useState(null);
  const scrollRef = useRef(null);
  const form = useForm({ defaultValues: { ...EMPTY_VALUES, ...initialValues } });

  async function saveReport(values) {
    const report = {
      ...values,
      id: reportId,
      note: values.note.trim(),
      createdAt: values.createdAt ?? new Date().toISOString(),
      createdBy: user.id,
      createdByName: user.displayName,
    };
    const error = await submitReport(report).catch(() => STORAGE_ERROR);
    if (error) {
      setServerErrors(form, error);
      revealErrors(error.fields);
    } else {
      setSavedReport(report);
      haptics.notifySuccess();
    }
  }

  function revealErrors(fieldErrors) {
    haptics.notifyError();
    const hasErrorAtTop = TOP_FIELD_NAMES.some((name) => name in fieldErrors);
    if (hasErrorAtTop) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        scrollRef={scrollRef}
        footer={
          <>
            <Text style={styles.author}>
              Reporting as <Text style={styles.authorName}>{user.displayName}</Text>
            </Text>
            <FormSubmitButton
              label="Submit"
              onPress={() => form.handleSubmit(saveReport, revealErrors)()}
            />
          </>
        }
      >
        {initialValues.id && job?.lastError && (
          <Notice title="Not sent yet" message={describeUploadJob(job)} />
        )}
        <PalletField />
        <ShipmentField />
        <PhotosField />
        <DamageTypeField />
        <SeverityField />
        <NoteField scrollRef={scrollRef} />
      </FormScreen>
      <DamageFormExit reportId={reportId} savedReport={savedReport} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  author: { ...textStyles.secondary, textAlign: "center" },
  authorName: { fontWeight: "700", color: colors.text },
});
