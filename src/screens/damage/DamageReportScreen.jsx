import ActionBar from "@/components/ActionBar";
import MenuGroup from "@/components/MenuGroup";
import MenuRow from "@/components/MenuRow";
import Notice from "@/components/Notice";
import QueryFallback from "@/components/QueryFallback";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { getStatusTone } from "@/domain/statuses";
import { joinDetails } from "@/domain/text";
import { describeUploadJob, isJobStopped } from "@/domain/uploadJobs";
import { useConnectionState } from "@/hooks/useConnectionState";
import { useDamageReport } from "@/hooks/useDamageReports";
import PhotoGrid from "@/screens/damage/PhotoGrid";
import ReportHistory from "@/screens/damage/ReportHistory";
import ReportStatusActions from "@/screens/damage/ReportStatusActions";
import ReportSummary from "@/screens/damage/ReportSummary";
import StoppedJobActions from "@/screens/damage/StoppedJobActions";

function listPhotos({ photoUris, photoUrls, thumbUrls }) {
  if (photoUris) return photoUris.map((uri) => ({ uri }));
  // A single photo spans the screen, which is wider than its thumbnail.
  const thumbnailPaths = photoUrls.length === 1 ? photoUrls : thumbUrls;
  return photoUrls.map((path, index) => ({ path, thumbnailPath: thumbnailPaths[index] }));
}

export default function DamageReportScreen({ navigation, route }) {
  const query = useDamageReport(route.params.reportId);
  const { syncData } = useConnectionState();
  const { data: report, job } = query;

  if (!report) {
    return (
      <Screen>
        <QueryFallback query={query} />
      </Screen>
    );
  }

  const { assetId, shipmentId } = report;
  const photos = listPhotos(report);
  return (
    <Screen>
      <ScrollContent onRefresh={syncData}>
        {job && (
          <Notice
            tone={getStatusTone(report.status)}
            title="Not sent yet"
            message={describeUploadJob(job)}
          />
        )}
        <ReportSummary report={report}>
          <PhotoGrid
            photos={photos}
            columnCount={Math.min(photos.length, 3)}
            caption={joinDetails(report.wmsId, report.typeLabel)}
          />
        </ReportSummary>
        {report.history && <ReportHistory report={report} />}
        {assetId && (
          <MenuGroup>
            <MenuRow
              icon="layers-outline"
              label={`Pallet ${report.wmsId}`}
              onPress={() => navigation.navigate("AssetDetail", { assetId })}
            />
            {shipmentId && (
              <MenuRow
                icon="cube-outline"
                label={`Shipment ${report.shipmentNumber}`}
                onPress={() => navigation.navigate("ShipmentDetail", { shipmentId })}
              />
            )}
          </MenuGroup>
        )}
      </ScrollContent>
      {job && isJobStopped(job) && (
        <ActionBar>
          <StoppedJobActions job={job} onDiscarded={navigation.goBack} />
        </ActionBar>
      )}
      <ReportStatusActions report={report} />
    </Screen>
  );
}
