import { createSlice } from '@reduxjs/toolkit'

const saveStatusSlice = createSlice({
  name: 'saveStatus',
  initialState: { hasFailed: false },
  reducers: {
    saveFinished(state, { payload }) {
      state.hasFailed = payload.hasFailed
    },
  },
})

export const saveStatusReducer = saveStatusSlice.reducer
export const { saveFinished } = saveStatusSlice.actions

export const selectHasSaveFailed = (state) => state.saveStatus.hasFailed
