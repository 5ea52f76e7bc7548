import { setStringAsync } from 'expo-clipboard'

export function createClipboardService() {
  return {
    async copyText(text) {
      await setStringAsync(text)
    },
  }
}
