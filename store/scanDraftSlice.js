import { createSlice, freeze } from '@reduxjs/toolkit'

import { storedDataLoaded } from './lifecycleActions'

const scanDraftSlice = createSlice({
  name: 'scanDraft',
  initialState: null,
  reducers: {
    // The shallow freeze keeps Immer from walking the 360-value arrays during a scan.
    scanDraftChanged: (_state, { payload: draft }) => freeze(draft),
    scanDraftCleared: () => null,
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (_state, { payload }) => payload.scanDraft)
  },
})

export const scanDraftReducer = scanDraftSlice.reducer
export const { scanDraftChanged, scanDraftCleared } = scanDraftSlice.actions

export const selectScanDraft = (state) => state.scanDraft
