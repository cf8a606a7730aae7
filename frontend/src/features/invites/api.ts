import { inviteEndpoints } from "@rainpot/contract/invites";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery } from "../../shared/api/endpoints";
import { ofPool } from "../../shared/api/tags";

export const {
  useListInvitesInfiniteQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  usePreviewRosterMutation,
  usePreviewRosterFileMutation,
  useInviteRosterMutation,
  useListInviteesInfiniteQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInvites: pagedQuery(build, inviteEndpoints.listInvites, ofPool),
    createInvite: mutation(build, inviteEndpoints.createInvite, ofPool),
    revokeInvite: mutation(build, inviteEndpoints.revokeInvite, ofPool),
    previewRoster: mutation(build, inviteEndpoints.previewRoster),
    previewRosterFile: mutation(build, inviteEndpoints.previewRosterFile),
    inviteRoster: mutation(build, inviteEndpoints.inviteRoster, ofPool),
    listInvitees: pagedQuery(build, inviteEndpoints.listInvitees, ofPool),
  }),
});
