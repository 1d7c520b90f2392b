import { useDispatch, useSelector } from "react-redux";

import { loadUser, signIn, signOut } from "@/runtime/sessionThunks";
import {
  selectCanSupervise,
  selectIsAdmin,
  selectIsSessionRestored,
  selectSite,
  selectUser,
  selectWasSessionRevoked,
  siteSelected,
} from "@/store/sessionSlice";

export function useSession() {
  const dispatch = useDispatch();
  return {
    isRestored: useSelector(selectIsSessionRestored),
    wasRevoked: useSelector(selectWasSessionRevoked),
    user: useSelector(selectUser),
    site: useSelector(selectSite),
    canSupervise: useSelector(selectCanSupervise),
    isAdmin: useSelector(selectIsAdmin),
    signIn: (credentials) => dispatch(signIn(credentials)),
    signOut: () => dispatch(signOut()),
    reloadUser: () => dispatch(loadUser()),
    switchSite: (siteId) => dispatch(siteSelected(siteId)),
  };
}
