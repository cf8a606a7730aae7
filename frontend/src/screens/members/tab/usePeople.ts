import type { Page } from "@rainpot/contract/core";
import type { Invitee } from "@rainpot/contract/invites";
import type { Member } from "@rainpot/contract/members";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useListInviteesInfiniteQuery } from "../../../features/invites/api";
import { useListMembersInfiniteQuery } from "../../../features/members/api";
import type { Filter } from "./headcount";

export type Person = Member | Invitee;

export const isMember = (person: Person) => "userId" in person;

const NOBODY_YET = { pages: [] };

/**
 * Members, or those invited by mail. `rows` is always a list, so that the search box above it stays
 * in place and keeps the focus: the last one while the next loads, and an empty one if that fails.
 */
export function usePeople(id: string, filter: Filter, search: string) {
  const invited = filter === "invited";
  const invitees = useListInviteesInfiniteQuery(invited ? { id, query: { search } } : skipToken);
  const members = useListMembersInfiniteQuery(
    invited ? skipToken : { id, query: { search, stage: filter === "all" ? undefined : filter } },
  );
  const query = invited ? invitees : members;
  const shown: { pages: Page<Person>[] } | undefined = query.isError
    ? query.currentData
    : query.data;
  return {
    rows: { ...query, data: shown ?? NOBODY_YET },
    answer: { error: query.error, refetch: query.refetch, data: query.currentData },
  };
}
