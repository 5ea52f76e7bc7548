import { createSlice } from '@reduxjs/toolkit'

import { storedDataLoaded } from './lifecycleActions'

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { pro: false, receiptId: null, purchasedAt: null },
  reducers: {
    proGranted(_state, { payload: { receiptId, purchasedAt } }) {
      return { pro: true, receiptId, purchasedAt }
    },
  },
  extraReducers(builder) {
    builder.addCase(storedDataLoaded, (state, { payload }) => payload.entitlement ?? state)
  },
})

export const entitlementReducer = entitlementSlice.reducer
export const { proGranted } = entitlementSlice.actions

export const selectEntitlement = (state) => state.entitlement
export const selectIsPro = (state) => state.entitlement.pro
