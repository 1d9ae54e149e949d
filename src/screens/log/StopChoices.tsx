import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import type { Span } from "../../domain/records/fields";
import { useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { space } from "../../theme/metrics";
import { Button } from "../../ui/Button";
import { IconButton } from "../../ui/IconButton";
import { Line } from "../../ui/Stack";

export function StopChoices({ stop }: { stop: Span }): ReactNode {
  const navigation = useNavigation();
  const { logbook } = useRally();
  return (
    <Line wrap style={{ marginTop: space.xs }}>
      <Button
        fill
        look="outlined"
        height="least"
        label={words.log.charge}
        onPress={() => navigation.navigate("Charge", { stop })}
      />
      <Button
        fill
        look="outlined"
        height="least"
        label={words.log.break}
        onPress={() => logbook.acceptAsBreak(stop)}
      />
      <IconButton
        look="bare"
        icon="close"
        label={words.log.dismiss}
        onPress={() => logbook.dismissStop(stop)}
      />
    </Line>
  );
}
