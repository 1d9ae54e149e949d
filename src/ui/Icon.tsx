import BatteryMedium from "lucide-react-native/icons/battery-medium";
import Bell from "lucide-react-native/icons/bell";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Coffee from "lucide-react-native/icons/coffee";
import Download from "lucide-react-native/icons/download";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import FlagOff from "lucide-react-native/icons/flag-off";
import Gauge from "lucide-react-native/icons/gauge";
import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import Minus from "lucide-react-native/icons/minus";
import OctagonAlert from "lucide-react-native/icons/octagon-alert";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import PlugZap from "lucide-react-native/icons/plug-zap";
import Plus from "lucide-react-native/icons/plus";
import Route from "lucide-react-native/icons/route";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Speech from "lucide-react-native/icons/speech";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Trophy from "lucide-react-native/icons/trophy";
import UserRound from "lucide-react-native/icons/user-round";
import Volume2 from "lucide-react-native/icons/volume-2";
import Wifi from "lucide-react-native/icons/wifi";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Colors } from "../theme/colors";
import { useInks } from "../theme/look";
import { size } from "../theme/metrics";

// Named by meaning, and imported one by one: the library's index would add 2.7 MB to the app.
const GLYPHS = {
  back: ChevronLeft,
  battery: BatteryMedium,
  break: Coffee,
  charge: Zap,
  checkpoint: MapPin,
  close: X,
  dashboard: Gauge,
  delete: Trash2,
  done: CircleCheck,
  finish: Flag,
  forward: ChevronRight,
  hide: EyeOff,
  holder: Smartphone,
  internet: Wifi,
  leaderboard: Trophy,
  less: Minus,
  location: LocateFixed,
  log: List,
  mail: Mail,
  map: MapIcon,
  more: Plus,
  noPosition: LocateOff,
  notices: Bell,
  offline: WifiOff,
  open: Circle,
  penalty: OctagonAlert,
  plug: PlugZap,
  privacy: ShieldCheck,
  profile: UserRound,
  question: CircleQuestionMark,
  retire: FlagOff,
  route: Route,
  share: Share2,
  show: Eye,
  signOut: LogOut,
  sound: Volume2,
  start: Play,
  stop: Pause,
  update: Download,
  upload: CloudUpload,
  voice: Speech,
  warning: TriangleAlert,
};
export type IconName = keyof typeof GLYPHS;

export function Icon({
  name,
  ink,
  side = size.icon,
}: {
  name: IconName;
  ink: keyof Colors;
  side?: number;
}): ReactNode {
  const Glyph = GLYPHS[name];
  const color = useInks()[ink];
  return (
    <View aria-hidden>
      <Glyph color={color} size={side} />
    </View>
  );
}
