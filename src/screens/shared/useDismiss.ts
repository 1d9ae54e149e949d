import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

/** Closes this screen and no other, however often it is called and whatever has opened over it. */
export function useDismiss(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [navigation, key]);
}
