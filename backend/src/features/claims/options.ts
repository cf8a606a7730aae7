import type { claimOptions } from "@rainpot/contract";
import {
  claimObstacle,
  claimRoom,
  takesClaims,
  whyNoClaims,
  type CoverPeriod,
} from "@rainpot/rules";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import { photoUrls } from "../photos/links";
import { POOL_COLUMNS, POOL_OF_MEMBER, type PoolRow } from "../poolAccess/poolRow";
import { readAsMember } from "../poolAccess/read";
import { CLAIM_COLUMNS, type ClaimRow } from "./claimRow";

type ClaimOptions = z.output<typeof claimOptions>;

interface CoveredItem {
  id: string;
  name: string;
  photoIds: string[];
  declaredValue: number;
  coveredFrom: Date;
}

async function claimableItems(
  context: Context,
  pool: PoolRow & CoverPeriod,
  userId: string,
): Promise<ClaimOptions["items"]> {
  const [items, claims] = await Promise.all([
    context.db.rows<CoveredItem>(
      `SELECT id, name, photo_ids, declared_value, covered_from FROM items
       WHERE pool_id = $1 AND owner_id = $2 AND covered_from IS NOT NULL
       ORDER BY created_at, id`,
      [pool.id, userId],
    ),
    context.db.rows<ClaimRow>(
      `SELECT ${CLAIM_COLUMNS} FROM claims c
       WHERE c.pool_id = $1 AND c.claimant_id = $2 ORDER BY c.position`,
      [pool.id, userId],
    ),
  ]);
  return items.map(({ photoIds, ...item }) => {
    const history = claims.filter((claim) => claim.itemId === item.id);
    const room = claimRoom(item, history, pool, context.clock.now());
    return {
      ...item,
      photoUrls: photoUrls(context.settings, photoIds),
      coverLeft: room.coverLeft,
      earliestDate: room.earliestDate,
      latestDate: room.latestDate,
      obstacle: claimObstacle(room),
      openClaimId: room.openClaimId,
      appealableClaimId: room.appealableClaimId,
    };
  });
}

export async function getClaimOptions(
  context: Context,
  poolId: string,
  userId: string,
): Promise<ClaimOptions> {
  const pool = await readAsMember<PoolRow & Pick<ClaimOptions, "terms">>(
    context,
    `SELECT ${POOL_COLUMNS}, p.terms, m.pool_id FROM ${POOL_OF_MEMBER}`,
    [poolId, userId],
  );
  const heading = { poolName: pool.name, currency: pool.currency, terms: pool.terms };
  return takesClaims(pool, context.clock.now())
    ? { ...heading, obstacle: null, items: await claimableItems(context, pool, userId) }
    : { ...heading, obstacle: whyNoClaims(pool.status), items: [] };
}
