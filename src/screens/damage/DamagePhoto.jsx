import { Image } from "expo-image";

import AuthenticatedImage from "@/components/AuthenticatedImage";

/** Shows the file at `uri` on this phone, or else the image at the API's `path`. */
export default function DamagePhoto({ uri, path, style }) {
  if (uri) return <Image source={{ uri }} cachePolicy="none" style={style} />;
  return <AuthenticatedImage path={path} style={style} />;
}
