import Workbench from './panel/Workbench'
import SimulatedPhone from './SimulatedPhone'

const MIN_WORKBENCH_WIDTH = 760
const isWideWindow = window.innerWidth >= MIN_WORKBENCH_WIDTH

/** A wide window shows the panel and this same page in a frame of a phone's size. */
export default function BrowserRoot() {
  return isWideWindow ? <Workbench /> : <SimulatedPhone />
}
