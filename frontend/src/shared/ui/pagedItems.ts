import type { Page } from "@rainpot/contract/core";

export const pagedItems = <Item>(data: { pages: Page<Item>[] } | undefined) =>
  data?.pages.flatMap((page) => page.items) ?? [];
