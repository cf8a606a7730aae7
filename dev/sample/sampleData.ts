import type { StandInServer } from "../standInServer";
import { brassBand } from "./clubs/brassBand";
import { choir } from "./clubs/choir";
import { cyclists } from "./clubs/cyclists";
import { MEMBER, ORGANIZER } from "./clubs/story";
import { studentUnion } from "./clubs/studentUnion";
import { tangoCircle } from "./clubs/tangoCircle";
import { handOutLogins } from "./logins";
import { createPeople } from "./people";
import { playClub } from "./playClub";
import { inRotation } from "./rotation";

const CLUBS = [brassBand, studentUnion, choir, cyclists, tangoCircle];

/** Needs an empty database, and no worker: one would find the pools of the past long overdue. */
export async function addSampleData(server: StandInServer) {
  const headcount = Math.max(...CLUBS.flatMap((club) => club.people)) + 1;
  const userIds = await createPeople(server, headcount);
  const idOf = (person: number) => inRotation(userIds, person);
  await Promise.all(CLUBS.map((club) => playClub(server.context, club, idOf)));
  await handOutLogins(server.context, idOf(ORGANIZER), idOf(MEMBER));
}
