import { startSession } from "../../../backend/src/features/auth/sessions";
import { inTransaction } from "../../../backend/src/shared/transaction";

/** What a browser holds once this person has signed in. */
export async function signedInAs(server, person) {
  const { refreshToken } = await inTransaction(server.context, (tx) => startSession(tx, person.id));
  return {
    cookies: [
      {
        name: "rainpot_refresh",
        value: refreshToken,
        domain: new URL(server.url).hostname,
        path: "/auth",
        httpOnly: true,
        sameSite: "Strict",
      },
    ],
    origins: [
      {
        origin: server.url,
        localStorage: [
          { name: "persist:session", value: JSON.stringify({ userId: JSON.stringify(person.id) }) },
        ],
      },
    ],
  };
}
