/**
 * The camera pose in the axes of a stored photo. The camera turns a picture by quarter turns to
 * follow the physical device, although the app is locked to portrait, so only the residual roll
 * remains. The picture's shape tells whether it did.
 */
export function getPhotoPose(pose, { width, height }) {
  const isTurned = width > height || Math.abs(pose.rollDeg) > 90
  const imageTurnDeg = isTurned ? Math.sign(pose.rollDeg) * (width > height ? 90 : 180) : 0
  return { ...pose, rollDeg: pose.rollDeg - imageTurnDeg }
}
