import Tag from "@/components/Tag";
import { getStatusLabel, getStatusTone } from "@/domain/statuses";

export default function StatusTag({ status }) {
  return <Tag label={getStatusLabel(status)} tone={getStatusTone(status)} />;
}
