import Notice from "@/components/Notice";
import RecordList from "@/components/RecordList";
import Screen from "@/components/Screen";
import { useFeedStatuses } from "@/hooks/useFeedStatuses";
import { useSession } from "@/hooks/useSession";
import FeedStatusRow from "@/screens/feeds/FeedStatusRow";

const EMPTY_MESSAGE = {
  icon: "pulse-outline",
  title: "No data received yet",
  message: "The WMS and each dock camera appear here once they connect.",
};

function renderFeed({ item }) {
  return <FeedStatusRow feed={item} />;
}

export default function FeedHealthScreen() {
  const { site } = useSession();
  const query = useFeedStatuses(site.id);
  const hasOnlyWms = query.data?.length === 1 && query.data[0].source === "wms";
  return (
    <Screen>
      <RecordList
        query={query}
        renderItem={renderFeed}
        empty={EMPTY_MESSAGE}
        ListFooterComponent={
          hasOnlyWms ? <Notice tone="neutral" message="No dock camera has reported yet." /> : null
        }
      />
    </Screen>
  );
}
