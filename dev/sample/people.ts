import { deburr, mapAsync, once, range } from "es-toolkit";
import { createAccount } from "../../backend/src/features/accounts/signUp";
import { markEmailVerified } from "../../backend/src/features/accounts/verification";
import { hashPassword } from "../../backend/src/features/auth/passwords";
import { followMandate } from "../../backend/src/features/mandates/follow";
import { requestMandate } from "../../backend/src/features/mandates/request";
import { inTransaction } from "../../backend/src/shared/transaction";
import type { StandInServer } from "../standInServer";
import { inRotation } from "./rotation";

export const SAMPLE_PASSWORD = "rainy-day-fund";

const SAMPLE_DOMAIN = "sample.example.org";
const PEOPLE_AT_ONCE = 4;

/** Of `users u`. The controls act for these people only, never for a test login or a real sign-up. */
export const IS_SAMPLE_PERSON = `u.email LIKE '%@${SAMPLE_DOMAIN}'`;

// The two lengths share no factor, so a pair comes round again only after all the others.
const FIRST_NAMES = `Olivia Mateo Priya Jonas Amara Felix Mei Tomás Hannah Yusuf Ingrid Kwame Sofia
  Lukas Noor Daniel Chloé Arjun Greta Emeka Léa Henrik Zainab Oscar Marta Kenji Freya Samir Alice
  Pavel Inès Theo Rosa Malik Elin Bruno Aylin`.split(/\s+/);
const LAST_NAMES = `Hartley Alvarez Nair Becker Okafor Lindqvist Chen Ferreira Weiss Demir Solberg
  Mensah Rossi Novak Haddad Brennan Dubois Kapoor Müller Adeyemi Moreau Jansen Rahman Whitfield
  Kowalski Tanaka Sinclair Petrov García`.split(/\s+/);

const passwordHash = once(() => hashPassword(SAMPLE_PASSWORD));

async function createPerson({ context, payments }: StandInServer, number: number) {
  const displayName = `${inRotation(FIRST_NAMES, number)} ${inRotation(LAST_NAMES, number)}`;
  const email = `${deburr(displayName).toLowerCase().replace(" ", ".")}${number}@${SAMPLE_DOMAIN}`;
  const hash = await passwordHash();
  const userId = await inTransaction(context, async (tx) => {
    const id = await createAccount(tx, { email, displayName, language: "en" }, hash);
    if (!id) throw new Error(`${email} is taken`);
    await markEmailVerified(tx, id);
    await requestMandate(tx, id, "profile");
    return id;
  });
  await payments.setOutcome("active", email);
  await followMandate(context, userId);
  return userId;
}

/** Gives the ids of new accounts, each with a verified address and a mandate. */
export async function createPeople(server: StandInServer, count: number) {
  const { taken } = await server.db.one<{ taken: number }>("SELECT count(*) AS taken FROM users");
  return mapAsync(range(taken, taken + count), (number) => createPerson(server, number), {
    concurrency: PEOPLE_AT_ONCE,
  });
}
