import { createSlice } from '@reduxjs/toolkit'
import * as v from 'valibot'

import { getStartingPrice } from '../utils/yield/startingPrice'
import { storedDataLoaded } from './lifecycleActions'
import { settingsSchema } from './storage/schemas'

const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.getFallbacks(settingsSchema),
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes)
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (state, { payload }) => payload.settings ?? state)
  },
})

export const settingsReducer = settingsSlice.reducer
export const { updateSettings } = settingsSlice.actions

export const selectSettings = (state) => state.settings

/** The price of a new site: the user's default, or else one that suits the region's currency. */
export function selectDefaultPrice(state, locale) {
  return selectSettings(state).defaultPrice ?? getStartingPrice(locale.currencyCode)
}
