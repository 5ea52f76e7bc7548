import { createAction } from '@reduxjs/toolkit'

/** Payload: { sites, unreadableIds } and one entry, or null, per key of DOCUMENT_PATHS. */
export const storedDataLoaded = createAction('app/storedDataLoaded')
