import { FlatList, StyleSheet, View } from "react-native";

import LoadingIndicator from "@/components/LoadingIndicator";
import Notice from "@/components/Notice";
import QueryFallback from "@/components/QueryFallback";
import StateMessage from "@/components/StateMessage";
import { spacing } from "@/designTokens";
import { useBottomInset } from "@/hooks/useBottomInset";
import { usePendingAction } from "@/hooks/usePendingAction";
import { useScrollAnchor } from "@/hooks/useScrollAnchor";
import { isConnectionFailure } from "@/lib/httpError";

/**
 * A virtualized list of a query's rows, with paging, pull to refresh, and the loading, error and
 * offline states. `empty` holds the StateMessage props for a list with no rows.
 */
export default function RecordList({
  query,
  empty,
  header,
  onRefresh = query.refetch,
  contentContainerStyle,
  ...listProps
}) {
  const bottomInset = useBottomInset();
  const [isRefreshing, refreshList] = usePendingAction(onRefresh);
  const scrollAnchor = useScrollAnchor(query.data);
  // The connection banner already reports a connection failure.
  const hasRefreshFailed = query.data && query.error && !isConnectionFailure(query.error);

  function loadNextPage() {
    if (query.hasNextPage) query.fetchNextPage();
  }

  return (
    <FlatList
      {...scrollAnchor.listProps}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: spacing.lg + bottomInset },
        contentContainerStyle,
      ]}
      ListHeaderComponent={
        header || hasRefreshFailed ? (
          <View onLayout={scrollAnchor.onHeaderLayout} style={styles.header}>
            {hasRefreshFailed && (
              <Notice
                tone="warning"
                title="This may be out of date"
                message={query.error.message}
                action={{ label: "Try again", onPress: refreshList }}
              />
            )}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        query.data ? empty && <StateMessage {...empty} /> : <QueryFallback query={query} />
      }
      ListFooterComponent={query.isFetchingNextPage ? <LoadingIndicator /> : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  header: { gap: spacing.lg },
});
