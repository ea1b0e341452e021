import { File, Paths } from "expo-file-system";
import { Share } from "react-native";
import type { ShareSheet } from "@/services";

export const shareSheet: ShareSheet = {
  photo: async (uri, message) => {
    // On Android only a file in the app's own cache can be handed to another app.
    const picture = new File(uri);
    const shareable = new File(Paths.cache, `Fairlead-${picture.name}`);
    await picture.copy(shareable, { overwrite: true });

    // It throws on import if its native half is missing, which must not take Help down.
    const { default: ImageShare } = await import("react-native-share");
    return ImageShare.open({
      url: shareable.uri,
      message,
      type: "image/jpeg",
      failOnCancel: false,
    });
  },
  text: (message) => Share.share({ message }),
};
