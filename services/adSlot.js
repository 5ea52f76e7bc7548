/** The production AdSlot. There is no ad vendor: `Banner` is the app's own, and always loads. */
export function createAdSlotService(Banner) {
  return { load: async () => Banner }
}
