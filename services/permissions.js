/** Expo's permission response as 'granted', 'undetermined', 'denied' or 'blocked'. */
function toPermission({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status
}

export function createPermissionMethods(getResponse, requestResponse) {
  return {
    getPermission: async () => toPermission(await getResponse()),
    requestPermission: async () => toPermission(await requestResponse()),
  }
}
