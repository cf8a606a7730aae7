import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";
import { baseApi } from "./baseApi";

// Android cannot read a stored value above 2 MB, and a character takes up to three bytes.
export const MAX_SAVED_CHARACTERS = 500_000;

interface SavedReply {
  key: string;
  /** The pool whose data this is. Absent for the account and for lists that span pools. */
  poolId?: string;
  json: string;
}

function withinBudget(newestFirst: SavedReply[]) {
  let characters = 0;
  return newestFirst.filter((reply) => (characters += reply.json.length) <= MAX_SAVED_CHARACTERS);
}

/**
 * The last reply to each read, kept on the device. RTK Query's own cache would not do offline, since
 * it drops whatever is not on screen each time that the connection returns.
 */
export const savedReplies = createSlice({
  name: "savedReplies",
  initialState: { newestFirst: [] as SavedReply[] },
  reducers: {
    replySaved(state, { payload }: PayloadAction<SavedReply>) {
      // Every further page of a list offers its first again, and any change rewrites them all.
      if (shallowEqual(state.newestFirst[0], payload)) return;
      const others = state.newestFirst.filter((reply) => reply.key !== payload.key);
      state.newestFirst = withinBudget([payload, ...others]);
    },
    replyForgotten(state, { payload: key }: PayloadAction<string>) {
      state.newestFirst = state.newestFirst.filter((reply) => reply.key !== key);
    },
    /** Lists that span pools go too, where they mention this one. */
    poolForgotten(state, { payload: poolId }: PayloadAction<string>) {
      state.newestFirst = state.newestFirst.filter(
        (reply) => reply.poolId !== poolId && !reply.json.includes(poolId),
      );
    },
  },
  extraReducers: (builder) =>
    builder.addCase(baseApi.util.resetApiState, () => ({ newestFirst: [] })),
  selectors: {
    selectSavedReply: (state, key: string) => state.newestFirst.find((reply) => reply.key === key),
  },
});

export const { replySaved, replyForgotten, poolForgotten } = savedReplies.actions;
export const { selectSavedReply } = savedReplies.selectors;
