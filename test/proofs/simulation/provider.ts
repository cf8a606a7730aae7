import { mapValues, pick } from "es-toolkit";

export class ProviderTrouble extends Error {}

/**
 * The stand-in behind a bad line. A call may not arrive, its reply may be lost, or the reply may
 * take so long that other things happen before it is read.
 */
export const overBadLine = (provider, world) =>
  mapValues(
    pick(provider, ["createMandate", "charge", "payOut", "status"]),
    (call, name) =>
      async (...order) => {
        const strikes = () => world.chance.happens(world.troubleRate);
        const fail = (trouble) => {
          world.note(`${trouble}: ${name}`);
          throw new ProviderTrouble(trouble);
        };

        if (strikes()) fail("outage");
        const reply = await call(...order);
        if (strikes()) fail("lost reply");
        const { meanwhile } = world;
        if (meanwhile) {
          world.meanwhile = undefined;
          world.note(`slow reply: ${name}`);
          await meanwhile();
        }
        return reply;
      },
  );
