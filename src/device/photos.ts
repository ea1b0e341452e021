import { Directory, File, Paths } from "expo-file-system";
import { captureRef } from "react-native-view-shot";
import type { Photos } from "@/services";

const FOLDER = "photos";

function keptFile(name: string): File {
  return new File(Paths.document, FOLDER, name);
}

export const photos: Photos = {
  snapshot: async (view) => {
    const path = await captureRef(view, { format: "jpg", quality: 0.9 });
    // iOS gives a bare path.
    return path.startsWith("file://") ? path : `file://${path}`;
  },
  keep: async (uri) => {
    const picture = new File(uri);
    new Directory(Paths.document, FOLDER).create({ idempotent: true });
    await picture.copy(keptFile(picture.name));
    return picture.name;
  },
  uriOf: (name) => keptFile(name).uri,
  remove: (name) => {
    const file = keptFile(name);
    if (file.exists) file.delete();
  },
};
