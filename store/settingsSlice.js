import { createSlice } from '@reduxjs/toolkit'
import * as v from 'valibot'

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
