import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";
import { createElement } from "react";
import { Platform } from "react-native";

import { createApi } from "./src/api";
import { connectBackend } from "./src/api/backend";
import { App } from "./src/App";
import { SketchMap } from "./src/components/map/SketchMap";
import { readConfig } from "./src/config";
import { GoogleMap } from "./src/device/GoogleMap";
import { defineLocationTask } from "./src/device/locator";
import { createPhone } from "./src/device/phone";
import { createRuntime } from "./src/runtime";

const { firebase, mapPlatforms } = readConfig();
const backend = connectBackend(firebase, getReactNativePersistence(AsyncStorage));
const runtime = createRuntime(createPhone(firebase.projectId), createApi(backend));

// Android starts this file with no screen to deliver a fix, and unregisters a task it cannot find.
defineLocationTask(runtime.deliver);

// Google's map crashes on Android without a key.
const CourseMap = mapPlatforms.includes(Platform.OS) ? GoogleMap : SketchMap;
registerRootComponent(() => createElement(App, { runtime, CourseMap }));
