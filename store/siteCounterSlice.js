import { createSlice } from '@reduxjs/toolkit'

import { storedDataLoaded } from './lifecycleActions'

const siteCounterSlice = createSlice({
  name: 'siteCounter',
  initialState: { lastNumber: 0 },
  reducers: {
    siteNumberUsed(state, { payload: number }) {
      state.lastNumber = Math.max(state.lastNumber, number)
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (state, { payload }) => payload.siteCounter ?? state)
  },
})

export const siteCounterReducer = siteCounterSlice.reducer
export const { siteNumberUsed } = siteCounterSlice.actions

export const selectLastSiteNumber = (state) => state.siteCounter.lastNumber

/** The first number after `lastNumber` whose name is not in the Set `usedNames`. */
export function findNextSiteNumber(lastNumber, usedNames, formatName) {
  const lastCandidate = lastNumber + usedNames.size + 1
  let number = lastNumber + 1
  while (number < lastCandidate && usedNames.has(formatName(number))) number += 1
  return number
}
