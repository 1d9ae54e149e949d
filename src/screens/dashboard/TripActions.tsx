import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { runningBreak } from "../../domain/log/log";
import { finishOffer } from "../../domain/trip/phase";
import { useDrive, useEvent, useLog, useRally } from "../../hooks/useRally";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";
import { Line } from "../../ui/Stack";

export function BreakTimer(): ReactNode {
  const resting = useLog(runningBreak);
  const title = useDrive(({ now }) => resting && words.dashboard.onBreak(now - resting.startAt));
  return title && <Callout tone="accent" icon="break" title={title} />;
}

export function TripActions(): ReactNode {
  const navigation = useNavigation();
  const { marshal, logbook } = useRally();
  const event = useEvent((state) => state.event);
  const offer = useDrive(({ reading }) => finishOffer(event, reading));
  const resting = useLog(runningBreak);
  return (
    <>
      {offer === "arrived" && (
        <Button
          height="large"
          icon="finish"
          label={words.dashboard.finish}
          onPress={marshal.finish}
        />
      )}
      {offer === "early" && (
        <Button
          look="quiet"
          height="least"
          icon="finish"
          label={words.dashboard.finish}
          onPress={() => navigation.navigate("FinishEarly")}
        />
      )}
      <Line wrap>
        <Button
          fill
          look="outlined"
          label={words.form.logCharge}
          onPress={() => navigation.navigate("Charge", {})}
        />
        {resting ? (
          <Button fill label={words.dashboard.endBreak} onPress={logbook.endBreak} />
        ) : (
          <Button
            fill
            look="outlined"
            label={words.form.logBreak}
            onPress={() => navigation.navigate("Break", {})}
          />
        )}
      </Line>
    </>
  );
}
