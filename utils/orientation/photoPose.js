import { getAzimuthDifference } from '../angles'

/**
 * The camera pose in the axes of a stored photo. iOS stores a photo as the portrait interface shows
 * it. Android follows the physical device, in quarter turns, which leaves only the residual roll.
 */
export function getPhotoPose(pose, { width, height }, platform) {
  let imageTurnDeg = 0
  if (width > height) imageTurnDeg = pose.rollDeg < 0 ? -90 : 90
  else if (platform === 'android' && Math.abs(pose.rollDeg) > 90) imageTurnDeg = 180
  return { ...pose, rollDeg: getAzimuthDifference(pose.rollDeg, imageTurnDeg) }
}
