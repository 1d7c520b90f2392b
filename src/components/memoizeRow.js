import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { memo } from "react";

/**
 * Memoizes a list row by the value of its props. Identity is not enough: when one record moves to
 * the top of a refetched list, every record that it passes is a new object.
 */
export function memoizeRow(Row) {
  return memo(
    Row,
    (previousProps, props) => copyWithStructuralSharing(previousProps, props) === previousProps,
  );
}
