import { Text } from "react-native";

import LoadingIndicator from "@/components/LoadingIndicator";
import PickerSheet from "@/components/PickerSheet";
import SearchField from "@/components/SearchField";
import { textStyles } from "@/designTokens";
import { isConnectionFailure } from "@/lib/httpError";

function describeResults(query, emptyMessage) {
  if (query.hasNextPage) return "Showing the first matches. Type more to narrow them down.";
  if (query.data?.length > 0) return null;
  if (!query.error) return emptyMessage;
  return isConnectionFailure(query.error)
    ? "You are offline, and no match is saved on this phone."
    : query.error.message;
}

/** A PickerSheet under a search box, with the state of the `query` that supplies its options. */
export default function SearchPickerSheet({ query, search, emptyMessage, ...sheetProps }) {
  const message = describeResults(query, emptyMessage);
  return (
    <PickerSheet isVisible {...sheetProps}>
      <SearchField {...search} />
      {query.isLoading ? (
        <LoadingIndicator />
      ) : (
        message && <Text style={textStyles.secondary}>{message}</Text>
      )}
    </PickerSheet>
  );
}
