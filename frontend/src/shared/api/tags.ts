export const TAG_TYPES = ["Account", "Mine", "Pool", "Posts"] as const;

export interface Tag {
  type: (typeof TAG_TYPES)[number];
  id?: string;
}

/** What a reply shows, and so what a write or a socket event makes the app read again. */
export const tags = {
  account: { type: "Account" },
  /** Whatever spans my pools: their list, jury duty, activity, badges and my money. */
  mine: { type: "Mine" },
  /** Everything in one pool but its posts. Without an id, it stands for every pool. */
  pool: (id: string | undefined): Tag => ({ type: "Pool", id }),
  posts: (poolId: string): Tag => ({ type: "Posts", id: poolId }),
} as const;

/** The tags of an endpoint under `/pools/:id`. */
export const ofPool = ({ id }: { id: string }) => [tags.pool(id)];
