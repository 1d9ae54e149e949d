import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useFailedItems, useUploads } from "../../hooks/useUploads";
import { words } from "../../i18n";
import { Callout } from "../../ui/Callout";
import { Icon } from "../../ui/Icon";
import { Press } from "../../ui/Press";

export function UploadBanner(): ReactNode {
  const navigation = useNavigation();
  const { entries, points, delay } = useUploads();
  const failed = useFailedItems().length;
  if (!delay && failed === 0) return null;
  return (
    <Press onPress={() => navigation.navigate("Uploads")}>
      <Callout
        tone={failed > 0 ? "danger" : "neutral"}
        icon={delay === "offline" ? "offline" : "upload"}
        title={[delay && words.uploads[delay], failed > 0 && words.uploads.failed(failed)]
          .filter(Boolean)
          .join(" · ")}
        body={delay ? words.uploads.pending(entries, points) : words.uploads.refused}
        trailing={<Icon name="forward" ink="muted" />}
      />
    </Press>
  );
}
