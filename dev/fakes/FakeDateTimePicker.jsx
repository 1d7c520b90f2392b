import { TextInput } from "react-native";

export default function FakeDateTimePicker({ value, onChange }) {
  return <TextInput testID="date-time-picker" value={value} onChangeText={onChange} />;
}
