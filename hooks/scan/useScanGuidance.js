import { useMemo } from 'react'
import { getScanGuidance } from '../../utils/shade/scanGuidance'
import { usePolledValue } from '../usePolledValue'

const POLL_INTERVAL_MS = 400
const POSE_STEP_DEG = 4

/** getScanGuidance for this scan's own skyline. It follows the pose coarsely, when `isFollowing`. */
export function useScanGuidance({ session: { tracker, shade, location }, isFollowing }) {
  function readAngle(name) {
    const pose = isFollowing ? tracker.getPose() : null
    return pose && Math.round(pose[name] / POSE_STEP_DEG) * POSE_STEP_DEG
  }
  const azimuthDeg = usePolledValue(() => readAngle('azimuthDeg'), POLL_INTERVAL_MS)
  const elevationDeg = usePolledValue(() => readAngle('elevationDeg'), POLL_INTERVAL_MS)
  const { automatic, measuredObstruction } = shade

  return useMemo(
    () =>
      getScanGuidance({
        ...automatic,
        horizon: measuredObstruction.horizon,
        lat: location.lat,
        pose: azimuthDeg === null ? null : { azimuthDeg, elevationDeg },
      }),
    [automatic, measuredObstruction, location, azimuthDeg, elevationDeg],
  )
}
