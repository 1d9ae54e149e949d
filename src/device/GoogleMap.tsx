import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapStyleElement,
  type Region,
} from "react-native-maps";

import carImage from "../../assets/markers/car.png";
import checkpointImage from "../../assets/markers/checkpoint.png";
import finishImage from "../../assets/markers/finish.png";
import reachedImage from "../../assets/markers/reached.png";
import type { CourseMapProps } from "../components/map/course-map";
import type { Viewport } from "../domain/course/viewport";
import { metresBetween, shifted } from "../domain/geometry";
import type { Position } from "../domain/records/fields";
import { words } from "../i18n";
import type { Colors } from "../theme/colors";
import { useInks } from "../theme/look";
import { motion, stroke } from "../theme/metrics";

const latLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

/** The map fits the whole region in, so a flat one makes the width decide the zoom. */
function regionOf({ centre, widthM }: Viewport): Region {
  const corner = shifted(centre, widthM, widthM / 4);
  return {
    ...latLng(centre),
    latitudeDelta: corner.lat - centre.lat,
    longitudeDelta: corner.lng - centre.lng,
  };
}

function viewportOf({ latitude: lat, longitude: lng, longitudeDelta }: Region): Viewport {
  return {
    centre: { lat, lng },
    widthM: metresBetween({ lat, lng }, { lat, lng: lng + longitudeDelta }),
  };
}

function styleOf(colors: Colors): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.mapLand }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.muted }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.mapLand }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.mapRoad }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.mapWater }] },
    { featureType: "poi", stylers: [{ visibility: "off" }] },
    { featureType: "transit", stylers: [{ visibility: "off" }] },
  ];
}

// Android turns a grey pin red, and redraws a marker with a view inside it on every frame.
const IMAGE_MARKER = { anchor: { x: 0.5, y: 0.5 }, tracksViewChanges: false };

/**
 * On Android, a child added to the map later overwrites its neighbour. So the children are always
 * the same ones, and whatever is not wanted is shrunk to nothing or made transparent.
 */
export function GoogleMap({
  scene,
  viewport,
  footroom,
  onMove,
  onSelect,
}: CourseMapProps): ReactNode {
  const colors = useInks();
  const map = useRef<MapView>(null);
  const reported = useRef<Viewport | null>(null);
  // Android crashes if the padding is set before the map is ready.
  const [ready, setReady] = useState(false);

  useEffect(() => {
    const isEcho =
      viewport.centre === reported.current?.centre && viewport.widthM === reported.current.widthM;
    if (ready && !isEcho) map.current?.animateToRegion(regionOf(viewport), motion.slow);
  }, [ready, viewport]);

  function report(moved: Viewport): void {
    reported.current = moved;
    onMove(moved);
  }

  const route = useMemo(() => scene.route.map(latLng), [scene.route]);
  const zone = useMemo(
    () => (scene.zone?.polygon ?? [scene.finish, scene.finish, scene.finish]).map(latLng),
    [scene.zone, scene.finish],
  );
  const outline = useMemo(() => [...zone, ...zone.slice(0, 1)], [zone]);
  const mapStyle = useMemo(() => styleOf(colors), [colors]);

  return (
    <MapView
      key={scene.markers.length}
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={words.map.label}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialRegion={regionOf(viewport)}
      mapPadding={ready ? { top: 0, left: 0, right: 0, bottom: footroom } : undefined}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onPanDrag={() => report(viewport)}
      onRegionChangeComplete={(region, { isGesture }) => isGesture && report(viewportOf(region))}
    >
      <Polygon coordinates={zone} fillColor={colors.zoneFill} strokeWidth={0} />
      <Polyline coordinates={outline} strokeColor={colors.caution} strokeWidth={stroke.line} />
      <Polyline
        coordinates={route}
        strokeColor={colors.accent}
        strokeWidth={stroke.route}
        zIndex={1}
      />
      <Polyline
        coordinates={scene.driven.map(latLng)}
        strokeColor={colors.outline}
        strokeWidth={stroke.route + stroke.hair}
        zIndex={2}
      />
      <Marker
        {...IMAGE_MARKER}
        coordinate={latLng(scene.finish)}
        image={finishImage}
        accessibilityLabel={words.dashboard.finishLine}
      />
      {scene.markers.map(({ checkpoint, status }, slot) => (
        <Marker
          key={slot}
          {...IMAGE_MARKER}
          coordinate={latLng(checkpoint)}
          image={status === "reached" ? reachedImage : checkpointImage}
          zIndex={1}
          accessibilityLabel={`${checkpoint.name}, ${words.map.status[status]}`}
          onPress={() => onSelect(checkpoint.id)}
        />
      ))}
      <Marker
        {...IMAGE_MARKER}
        coordinate={latLng(scene.car ?? scene.finish)}
        image={carImage}
        opacity={scene.car ? 1 : 0}
        zIndex={2}
        accessibilityLabel={words.map.you}
      />
    </MapView>
  );
}
