import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ComponentType, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { CrashBarrier } from "./components/CrashBarrier";
import type { CourseMapProps } from "./components/map/course-map";
import { MapContext } from "./components/map/map-context";
import { RuntimeContext } from "./hooks/useRuntime";
import { RootGate } from "./navigation/RootGate";
import type { Runtime } from "./runtime";
import { PALETTES } from "./theme/colors";
import { SchemeContext } from "./theme/look";
import { TYPEFACES } from "./theme/type";
import { Toasts } from "./ui/Toast";

interface Props {
  runtime: Runtime;
  CourseMap: ComponentType<CourseMapProps>;
}

export function App({ runtime, CourseMap }: Props): ReactNode {
  const [fontsLoaded, fontError] = useFonts(TYPEFACES);
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const appearance = useStore(runtime.settings, (settings) => settings.appearance);
  const scheme = appearance === "system" ? systemScheme : appearance;
  const map = useMemo(() => ({ CourseMap }), [CourseMap]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: PALETTES[scheme].ground }}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <SafeAreaProvider>
        <SchemeContext value={scheme}>
          <RuntimeContext value={runtime}>
            <MapContext value={map}>
              <Toasts>
                <CrashBarrier>{(fontsLoaded || fontError) && <RootGate />}</CrashBarrier>
              </Toasts>
            </MapContext>
          </RuntimeContext>
        </SchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
