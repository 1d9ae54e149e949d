import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { useEvent, useLog } from "../../hooks/useRally";
import { useRuntime, useSession, useSettings } from "../../hooks/useRuntime";
import { useSignOutBlock } from "../../hooks/useUploads";
import { words } from "../../i18n";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { Page } from "../../ui/Page";
import { Row, Rows } from "../../ui/Rows";
import { Segments } from "../../ui/Segments";
import { Txt } from "../../ui/Txt";
import { BackHeader } from "../shared/Headers";
import { useErrand } from "../shared/useErrand";

const { profile } = words;
const APPEARANCES = ["system", "dark", "light"] as const;

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const { session, monitor, device } = useRuntime();
  const errand = useErrand();
  const { event, participant } = useEvent((state) => state);
  const { phase, deletion } = useLog((log) => ({ phase: log.phase, deletion: log.deletion }));
  const email = useSession((state) => state.email);
  const block = useSignOutBlock();
  const [{ appearance, spokenAlerts }, change] = useSettings();
  const requested = deletion !== "none";
  useEffect(() => session.linger(), [session]);

  return (
    <Page header={<BackHeader title={profile.title} />}>
      <Card centred gap="xs">
        <Txt kind="display" ink="accent">
          {profile.car(participant.carNumber)}
        </Txt>
        <Txt kind="title" centred>
          {participant.displayName}
        </Txt>
        <Txt ink="muted" centred>
          {participant.vehicleModel}
        </Txt>
        <Chip icon="finish" label={event.name} />
      </Card>
      <Rows title={profile.settings}>
        <Row icon="show" title={profile.appearance}>
          <Segments
            label={profile.appearance}
            choices={APPEARANCES}
            names={profile.appearances}
            chosen={appearance}
            onChoose={(chosen) => change({ appearance: chosen })}
          />
        </Row>
        <Row
          icon="voice"
          title={profile.spoken}
          hint={profile.spokenHint}
          toggle={{ role: "switch", checked: spokenAlerts }}
          onPress={() => change({ spokenAlerts: !spokenAlerts })}
        />
        <Row icon="sound" title={words.checklist.soundTest} onPress={errand(monitor.testSound)} />
      </Rows>
      <Rows title={profile.account}>
        <Row
          icon="privacy"
          title={profile.privacy}
          onPress={() => navigation.navigate("Privacy")}
        />
        {!requested && (
          <Row
            icon="signOut"
            title={words.signOut}
            hint={block ? profile.blocked[block] : email}
            disabled={block !== null}
            onPress={errand(session.signOut)}
          />
        )}
        {!requested && phase === "recording" && (
          <Row
            icon="retire"
            tone="danger"
            title={profile.retire}
            onPress={() => navigation.navigate("Retire")}
          />
        )}
        <Row
          icon="delete"
          tone="danger"
          title={requested ? profile.requested : profile.deletion}
          hint={profile.deletionStates[deletion]}
          disabled={requested}
          onPress={() => navigation.navigate("Deletion")}
        />
      </Rows>
      <Txt kind="note" ink="muted" centred>
        {profile.version(device.appVersion)}
      </Txt>
    </Page>
  );
}
