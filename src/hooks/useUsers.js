import { useDispatch, useSelector } from "react-redux";

import { usePagedList } from "@/hooks/usePagedList";
import { useRecord } from "@/hooks/useRecord";
import { revalidateData } from "@/runtime/revalidation";
import { usersApi } from "@/services/usersApi";
import { selectUser } from "@/store/sessionSlice";

const { endpoints } = usersApi;

/** Lists the users of all the admin's sites. */
export function useUsers(searchText) {
  return usePagedList(endpoints.listUsers, { q: searchText || undefined });
}

export function useUser(userId) {
  return useRecord(endpoints.getUser, userId);
}

/** Each action rejects with the request's error. */
export function useUserActions() {
  const dispatch = useDispatch();
  const currentUser = useSelector(selectUser);
  const [inviteUser] = endpoints.inviteUser.useMutation();
  const [updateUser] = endpoints.updateUser.useMutation();
  const [resendInvitation] = endpoints.resendInvitation.useMutation();

  return {
    inviteUser: (invitation) => inviteUser(invitation).unwrap(),
    resendInvitation: (id) => resendInvitation(id).unwrap(),
    async updateUser(id, changes) {
      await updateUser({ id, ...changes }).unwrap();
      if (id === currentUser.id) dispatch(revalidateData());
    },
  };
}
