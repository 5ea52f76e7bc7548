function getCompassTone({ accuracyDeg, needsCalibration }) {
  if (accuracyDeg === null) return 'secondary'
  return needsCalibration ? 'warning' : 'good'
}

/** A compass status as `text` (a word and the error bound) and a palette `tone`. */
export function describeCompass(compass, translate, formatter) {
  const bound = formatter.formatDegrees(compass.accuracyDeg ?? 0)
  return {
    text: translate(`scan.compass.status.${compass.name}`, { bound }),
    tone: getCompassTone(compass),
  }
}
