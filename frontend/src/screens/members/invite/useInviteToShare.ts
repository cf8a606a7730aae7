import type { Invite } from "@rainpot/contract/invites";
import type { Pool } from "@rainpot/contract/pools";
import { useCallback, useEffect, useRef } from "react";
import { useCreateInviteMutation } from "../../../features/invites/api";

/**
 * The reader's newest open invite. Someone who arrives without one is given one, but only on
 * arrival: an invite that they then revoke is not replaced behind their back.
 */
export function useInviteToShare(pool: Pool, invites: Invite[], listIsFresh: boolean) {
  const [createInvite, creation] = useCreateInviteMutation();
  const create = useCallback(
    () => createInvite({ id: pool.id, body: {} }),
    [createInvite, pool.id],
  );
  const arrived = useRef(false);
  const invite = invites.find(
    ({ state, createdBy }) => state === "open" && createdBy === pool.membership.userId,
  );

  useEffect(() => {
    if (arrived.current || !listIsFresh) return;
    arrived.current = true;
    if (!invite) void create();
  }, [create, invite, listIsFresh]);

  const created = creation.data;
  const notListedYet = invites.some(({ id }) => id === created?.id) ? undefined : created;
  return { invite: invite ?? notListedYet, creating: creation.isLoading, create };
}
