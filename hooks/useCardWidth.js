import { useSafeAreaFrame } from 'react-native-safe-area-context'
import { CARD_PADDING, SCREEN_PADDING } from '../components/theme'

const CARD_BORDER_WIDTH = 1

/** The width inside a Card that spans the screen, known before the first layout. */
export function useCardWidth() {
  return useSafeAreaFrame().width - 2 * (SCREEN_PADDING + CARD_PADDING + CARD_BORDER_WIDTH)
}
