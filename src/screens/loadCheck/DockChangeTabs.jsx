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

function getChangeOptions({ truckPlate }) {
  return [
    {
      value: false,
      label: "Fix a mistake",
      hint: "The dock or time is wrong. Earlier loads are checked again.",
    },
    {
      value: true,
      label: "Truck moved",
      // The server links the assignments of one truck by its plate.
      hint: truckPlate
        ? "The new dock starts now. Pallets already loaded stay counted."
        : "The new dock starts now. The WMS sent no truck plate, so pallets loaded so far will show as on another truck.",
    },
  ];
}

/** Edits the form's `startsNow`. */
export default function DockChangeTabs({ control, shipment }) {
  const { field } = useController({ control, name: "startsNow" });
  const options = shipment.dock === null ? FIRST_ASSIGNMENT_OPTIONS : getChangeOptions(shipment);
  return (
    <Field label="What happened" hint={options.find(({ value }) => value === field.value).hint}>
      <SegmentedTabs options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
