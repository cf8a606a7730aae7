import { newPool } from "@rainpot/contract";
import { joinPool } from "../../backend/src/features/invites/joining";
import { createInvite } from "../../backend/src/features/invites/service";
import { createPool } from "../../backend/src/features/pools/service";
import { createPost } from "../../backend/src/features/posts/service";
import type { Context } from "../../backend/src/shared/context";
import { inTransaction } from "../../backend/src/shared/transaction";
import { claimScenes } from "./claimScenes";
import type { ClubStory } from "./clubs/story";
import { payUp, register, type Member } from "./enrolment";
import { thingFor } from "./things";
import { backInTime, playScenes, type Scene } from "./timeline";

const found = (context: Context, story: ClubStory, organizerId: string) =>
  inTransaction(backInTime(context, story.foundedDaysAgo), async (tx) => {
    const pool = await createPool(tx, organizerId, newPool.parse(story.pool), "en");
    return { pool, invite: await createInvite(tx, pool.id, organizerId, {}) };
  });

/** Acts a club's story out through the services that the routes call. */
export async function playClub(
  context: Context,
  story: ClubStory,
  idOf: (person: number) => string,
) {
  const { people, claims } = story;
  const { pool, invite } = await found(context, story, idOf(people[0]));
  const memberOf = (person: number): Member => ({
    poolId: pool.id,
    userId: idOf(person),
    place: people.indexOf(person),
  });

  const enrolments = people.map((person, place): Scene => ({
    daysAgo: story.foundedDaysAgo - (story.joiningDays * place) / people.length,
    async play(past) {
      const member = memberOf(person);
      const thing = claims.find(({ by }) => by === person)?.thing ?? thingFor(pool, place);
      if (place > 0) await inTransaction(past, (tx) => joinPool(tx, invite.code, member.userId));
      await register(past, member, thing);
      if (!story.yetToPay?.includes(person)) await payUp(past, member);
    },
  }));
  const posts = story.posts.map(([daysAgo, by, body]): Scene => ({
    daysAgo,
    play: (past) => inTransaction(past, (tx) => createPost(tx, pool.id, idOf(by), body)),
  }));
  const hearings = claims.flatMap((claim, turn) => claimScenes(memberOf(claim.by), claim, turn));

  await playScenes(context, pool.id, [...enrolments, ...posts, ...hearings]);
}
