import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useEvent } from "../../hooks/useRally";
import { words } from "../../i18n";
import { IconButton } from "../../ui/IconButton";
import { TopBar } from "../../ui/TopBar";
import { useDismiss } from "./useDismiss";

export function EventHeader({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const name = useEvent(({ event }) => event.name);
  const profile = (
    <IconButton
      icon="profile"
      label={words.profile.title}
      onPress={() => navigation.navigate("Profile")}
    />
  );
  return <TopBar overline={name} title={title} trailing={profile} />;
}

export function BackHeader({ title }: { title: string }): ReactNode {
  return (
    <TopBar
      title={title}
      leading={<IconButton icon="back" label={words.back} onPress={useDismiss()} />}
    />
  );
}
