import { useState, type ComponentProps, type ReactNode } from "react";

import { useRally } from "../../hooks/useRally";
import { usePhone, useRuntime } from "../../hooks/useRuntime";
import { words } from "../../i18n";
import { Button } from "../../ui/Button";
import { Icon } from "../../ui/Icon";
import { Page } from "../../ui/Page";
import { Row, Rows } from "../../ui/Rows";
import { Txt } from "../../ui/Txt";
import { LoginBanner } from "../banners/LoginBanner";
import { EventHeader } from "../shared/Headers";
import { useErrand } from "../shared/useErrand";
import { LocationRemedy } from "./LocationRemedy";

const { checklist } = words;

function status(
  passed: boolean | null,
  good: string,
  bad: string,
): Partial<ComponentProps<typeof Row>> {
  if (passed) return { hint: good, trailing: <Icon name="done" ink="accent" /> };
  return {
    hint: passed === null ? checklist.checking : bad,
    tone: passed === null ? "neutral" : "caution",
    trailing: <Icon name="open" ink="muted" />,
  };
}

export function ChecklistScreen(): ReactNode {
  const { monitor, device } = useRuntime();
  const { marshal } = useRally();
  const errand = useErrand();
  const { access, internet, charging, notices, saving } = usePhone((phone) => phone);
  const [inHolder, setInHolder] = useState(false);
  const located = access && access === "granted";
  const passed = [located, internet, charging, inHolder].filter(Boolean).length;

  return (
    <Page
      header={<EventHeader title={checklist.title} />}
      footer={
        <Button label={checklist.ready} disabled={passed < 4} onPress={marshal.completeChecklist} />
      }
    >
      <LoginBanner />
      <Rows title={checklist.passed(passed)}>
        <Row
          icon="location"
          title={checklist.location}
          {...status(located, checklist.access.granted, checklist.access[access ?? "denied"])}
        >
          {(access === "foregroundOnly" || access === "blocked") && (
            <Txt kind="note" ink="muted">
              {checklist.whyAlways}
            </Txt>
          )}
          <LocationRemedy />
        </Row>
        <Row
          icon="internet"
          title={checklist.internet}
          {...status(internet, checklist.online, checklist.offline)}
        />
        <Row
          icon="plug"
          title={checklist.charging}
          {...status(charging, checklist.pluggedIn, checklist.unplugged)}
        />
        <Row
          icon="holder"
          title={checklist.holder}
          {...status(inHolder, checklist.holderDone, checklist.holderOpen)}
          toggle={{ role: "checkbox", checked: inHolder }}
          onPress={() => setInHolder(!inHolder)}
        />
      </Rows>
      <Rows title={checklist.advice}>
        <Row
          icon="notices"
          title={checklist.notices}
          {...status(notices && notices === "granted", checklist.noticesOn, checklist.noticesOff)}
          onPress={notices === "granted" ? undefined : errand(monitor.allowNotices)}
        />
        <Row
          icon="sound"
          title={checklist.soundTest}
          hint={checklist.soundTestHint}
          onPress={errand(monitor.testSound)}
        />
        {saving && (
          <Row
            icon="battery"
            tone="caution"
            title={checklist.saving}
            hint={checklist.savingHint}
            onPress={errand(device.openSettings)}
          />
        )}
      </Rows>
    </Page>
  );
}
