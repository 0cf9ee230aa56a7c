import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type * as Android from "./pickCopy";

/** iOS has made a copy already. Asked for another, the library would leave the first behind. */
export const pickCopy: typeof Android.pickCopy = async () => {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  return asset && { name: asset.name, copy: new File(asset.uri) };
};
