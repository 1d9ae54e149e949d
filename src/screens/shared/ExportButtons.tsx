import type { ReactNode } from "react";

import { useExports } from "../../hooks/useExports";
import { words } from "../../i18n";
import { ErrandButton } from "./ErrandButton";

export function ExportButtons(): ReactNode {
  const { shareTrack, shareLog } = useExports();
  return (
    <>
      <ErrandButton
        look="outlined"
        height="least"
        icon="share"
        label={words.summary.shareTrack}
        errand={shareTrack}
      />
      <ErrandButton
        look="outlined"
        height="least"
        icon="share"
        label={words.summary.shareLog}
        errand={shareLog}
      />
    </>
  );
}
