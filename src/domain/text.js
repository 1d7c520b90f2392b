/** Joins the parts that are present into one line: "Leeds DC · AB-123 CD". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}

/** Formats a count with a regular noun: "1 video", "2 videos". */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** Names a dock: "Dock D3" for "D3", and "Dock 3" for "Dock 3". */
export function formatDock(dock) {
  return !dock || /\b(dock|door|gate|bay)\b/i.test(dock) ? dock : `Dock ${dock}`;
}
