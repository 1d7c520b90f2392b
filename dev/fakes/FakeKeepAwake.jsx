import { View } from "react-native";

export default function FakeKeepAwake() {
  return <View testID="keep-awake" />;
}
