import { createSlice } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";

export const connection = createSlice({
  name: "connection",
  initialState: { online: true },
  reducers: {
    connectionLost: () => ({ online: false }),
    connectionRestored: () => ({ online: true }),
  },
  selectors: { selectOnline: (state) => state.online },
});

export const { connectionLost, connectionRestored } = connection.actions;

export const useOnline = () => useSelector(connection.selectors.selectOnline);
