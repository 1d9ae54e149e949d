import { useIsFocused } from "@react-navigation/native";
import { use, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { MapContext } from "../../components/map/map-context";
import { useCamera } from "../../hooks/useCamera";
import { useDrive, useEvent, useLog } from "../../hooks/useRally";
import { useScene } from "../../hooks/useScene";
import { words } from "../../i18n";
import { space } from "../../theme/metrics";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { useFootroom } from "../../ui/Page";
import { Line, Stack } from "../../ui/Stack";
import { Txt } from "../../ui/Txt";

const STATUS_TONES = {
  reached: "neutral",
  missed: "caution",
  next: "accent",
  ahead: "accent",
} as const;

function RouteMap(): ReactNode {
  const handedIn = use(MapContext);
  const footroom = useFootroom();
  const focused = useIsFocused();
  const reading = useDrive((drive) => (focused ? drive.reading : null));
  const recording = useLog(({ phase }) => phase === "recording");
  const camera = useCamera(recording && reading ? reading.position : null);
  const scene = useScene(reading, camera.viewport);
  const [selectedId, select] = useState<string | null>(null);
  const selected = scene.markers.find(({ checkpoint }) => checkpoint.id === selectedId);

  return (
    <Stack fill>
      <handedIn.CourseMap
        scene={scene}
        viewport={camera.viewport}
        footroom={footroom}
        onMove={camera.move}
        onSelect={select}
      />
      <Line style={styles.chips}>
        {scene.zone && <Chip tone="caution" label={words.map.zone(scene.zone.limitKmh)} />}
        {scene.car && reading?.offRoute && <Chip tone="caution" label={words.dashboard.offRoute} />}
      </Line>
      <Stack gap="sm" style={styles.controls}>
        <IconButton
          look="floating"
          icon="more"
          label={words.map.zoomIn}
          onPress={() => camera.zoom(2)}
        />
        <IconButton
          look="floating"
          icon="less"
          label={words.map.zoomOut}
          onPress={() => camera.zoom(1 / 2)}
        />
        <IconButton
          look="floating"
          icon="route"
          label={words.map.wholeRoute}
          onPress={camera.showWholeRoute}
        />
        {scene.car && !camera.following && (
          <IconButton
            look="floating"
            icon="location"
            label={words.map.recentre}
            onPress={camera.follow}
          />
        )}
      </Stack>
      {selected && (
        <Card testID="checkpoint-card" style={[styles.card, { bottom: footroom }]}>
          <Line>
            <Stack fill gap="xs">
              <Txt kind="lead" role="heading">
                {selected.checkpoint.name}
              </Txt>
              <Line wrap>
                <Txt ink="muted">{words.map.kmMark(selected.checkpoint.kmMark)}</Txt>
                <Chip
                  tone={STATUS_TONES[selected.status]}
                  label={words.map.status[selected.status]}
                />
              </Line>
            </Stack>
            <IconButton icon="close" label={words.close} onPress={() => select(null)} />
          </Line>
        </Card>
      )}
    </Stack>
  );
}

export function MapScreen(): ReactNode {
  const hasRoute = useEvent(({ roadbook }) => roadbook.lengthKm > 0);
  return hasRoute ? (
    <RouteMap />
  ) : (
    <EmptyState icon="map" title={words.map.empty} body={words.map.emptyBody} />
  );
}

const styles = StyleSheet.create({
  chips: { position: "absolute", top: space.inset, left: space.screen, pointerEvents: "none" },
  controls: { position: "absolute", top: space.inset, right: space.screen },
  card: { position: "absolute", left: space.inset, right: space.inset },
});
