import { useRef, useState } from "react";

import { restoreRowOrder } from "@/domain/rowOrder";

const ANCHOR_TO_FIRST_VISIBLE_ROW = { minIndexForVisible: 0 };

/**
 * Keeps the visible rows still during live updates, once the list is scrolled past its header.
 * Above that point changes must come into view, so nothing is anchored.
 */
export function useScrollAnchor(rows) {
  const headerHeightRef = useRef(0);
  // The list would follow an anchor row that moves, so the order is frozen while anchored.
  const [frozenIds, setFrozenIds] = useState(null);
  const isAnchored = Boolean(rows && frozenIds);

  function handleScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y <= headerHeightRef.current) setFrozenIds(null);
    else if (rows && !frozenIds) setFrozenIds(rows.map(({ id }) => id));
  }

  function handleHeaderLayout({ nativeEvent }) {
    headerHeightRef.current = nativeEvent.layout.height;
  }

  return {
    onHeaderLayout: handleHeaderLayout,
    listProps: {
      data: isAnchored ? restoreRowOrder(rows, frozenIds) : rows,
      maintainVisibleContentPosition: isAnchored ? ANCHOR_TO_FIRST_VISIBLE_ROW : undefined,
      onScroll: handleScroll,
    },
  };
}
