import { findAlignmentTarget } from '../../utils/orientation/alignmentTarget'
import { computeAlignment } from '../../utils/orientation/calibration'
import { useServices } from '../useServices'

/** Aligning on the real sun or moon. `target` is null when neither is usable at `now`. */
export function useAlignment(session, now) {
  const { clock, haptics } = useServices()
  const { location, skyOptions, tracker, calibration, message, mode } = session
  const findTarget = (date) => findAlignmentTarget(date, location, skyOptions.isMoonVisible)

  function align() {
    const target = findTarget(clock.getNow())
    const matrix = tracker.getMatrix()
    if (!target || !matrix) return
    const { change, error } = computeAlignment(
      matrix,
      target.direction,
      calibration.pitchCorrectionDeg,
    )
    message.show(error ?? 'aligned')
    if (error) return
    session.correctCompass(change, 'alignment')
    haptics.playSuccess()
    mode.openPanel('time')
  }

  return { target: findTarget(now), align }
}
