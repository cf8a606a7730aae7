import { inviteEndpoints } from "@rainpot/contract/invites";
import { baseApi } from "../../shared/api/baseApi";
import { mutation, pagedQuery } from "../../shared/api/endpoints";
import { tags } from "../../shared/api/tags";

const ofPool = ({ id }: { id: string }) => [tags.pool(id)];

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
