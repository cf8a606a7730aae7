import { inviteEndpoints } from "@rainpot/contract/invites";
import { baseApi } from "../../shared/api/baseApi";
import { query } from "../../shared/api/endpoints";

export const { usePreviewInviteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({ previewInvite: query(build, inviteEndpoints.previewInvite) }),
});
