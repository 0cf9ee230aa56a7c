import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** The picked file's name, and a copy of it that belongs to the app. */
export const pickCopy = async () => {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  return asset && { name: asset.name, copy: new File(asset.uri) };
};
