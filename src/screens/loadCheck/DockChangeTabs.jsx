import { useController } from "react-hook-form";

import Field from "@/components/Field";
import SegmentedTabs from "@/components/SegmentedTabs";

const FIRST_ASSIGNMENT_OPTIONS = [
  {
    value: true,
    label: "Arrived now",
    hint: "Loads of the last 30 minutes count too, if the dock was free.",
  },
  {
    value: false,
    label: "Arrived earlier",
    hint: "Loads at this dock since then count for this truck.",
  },
];
const CHANGE_OPTIONS = [
  {
    value: false,
    label: "Fix a mistake",
    hint: "The dock or time is wrong. Earlier loads are checked again.",
  },
  {
    value: true,
    label: "Truck moved",
    hint: "The new dock starts now. Pallets already loaded stay counted.",
  },
];

/** Edits the form's `startsNow`. */
export default function DockChangeTabs({ control, hasAssignment }) {
  const { field } = useController({ control, name: "startsNow" });
  const options = hasAssignment ? CHANGE_OPTIONS : FIRST_ASSIGNMENT_OPTIONS;
  return (
    <Field label="What happened" hint={options.find(({ value }) => value === field.value).hint}>
      <SegmentedTabs options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
