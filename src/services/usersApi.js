import { api } from "@/services/api";
import { definePagedList, getListTags, LIST_ID } from "@/services/endpointHelpers";

const LIST_TAG = { type: "User", id: LIST_ID };

export const usersApi = api.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.infiniteQuery(
      definePagedList({
        getRequest: (params) => ({ url: "/users", params }),
        getTags: (users) => getListTags("User", users),
      }),
    ),
    getUser: build.query({
      query: (id) => ({ url: `/users/${id}` }),
      providesTags: (_user, _error, id) => [{ type: "User", id }],
    }),
    inviteUser: build.mutation({
      query: (data) => ({ url: "/users", method: "POST", data }),
      invalidatesTags: (user) => (user ? [LIST_TAG] : []),
    }),
    updateUser: build.mutation({
      query: ({ id, ...data }) => ({ url: `/users/${id}`, method: "PATCH", data }),
      invalidatesTags: (user) => (user ? [LIST_TAG, { type: "User", id: user.id }] : []),
    }),
    resendInvitation: build.mutation({
      query: (id) => ({ url: `/users/${id}/invitation`, method: "POST" }),
    }),
  }),
});
