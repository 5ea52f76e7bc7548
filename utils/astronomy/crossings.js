// Finds the instants at which a smooth daily curve, such as an elevation, crosses a threshold.
//
// The curve is sampled hourly and each extremum is refined and added as a node. The curve is then
// monotonic between nodes, so a grazing pair of crossings is found however close together it is.

import { MS_PER_HOUR, MS_PER_MINUTE } from '../calendar'

const EXTREMUM_SPANS_MS = [MS_PER_HOUR, 10 * MS_PER_MINUTE, MS_PER_MINUTE]
const TIME_TOLERANCE_MS = 100
const MAX_ITERATION_COUNT = 60

function createNode(getValue, timeMs) {
  return { timeMs, value: getValue(new Date(timeMs)) }
}

/** Moves to the vertex of a parabola through three samples, with a shrinking sample distance. */
function refineExtremum(getValue, initialNode) {
  return EXTREMUM_SPANS_MS.reduce((node, spanMs) => {
    const before = getValue(new Date(node.timeMs - spanMs))
    const after = getValue(new Date(node.timeMs + spanMs))
    const shift = (before - after) / (2 * (before - 2 * node.value + after))
    return Math.abs(shift) <= 1 ? createNode(getValue, node.timeMs + shift * spanMs) : node
  }, initialNode)
}

/** The Illinois variant of regula falsi, on two nodes that bracket `threshold`. */
function findRoot(getValue, threshold, firstNode, secondNode) {
  let anchorMs = firstNode.timeMs
  let anchorError = firstNode.value - threshold
  let latestMs = secondNode.timeMs
  let latestError = secondNode.value - threshold
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const stepMs = (latestError * (anchorMs - latestMs)) / (latestError - anchorError)
    const error = getValue(new Date(latestMs + stepMs)) - threshold
    if (error * latestError < 0) {
      anchorMs = latestMs
      anchorError = latestError
    } else {
      anchorError /= 2
    }
    latestMs += stepMs
    latestError = error
    if (error === 0 || Math.abs(anchorMs - latestMs) < TIME_TOLERANCE_MS) break
  }
  return latestMs
}

/** Samples `getValue(date)` from `start` to `end`. `nodes` is in time order and holds the extrema. */
export function sampleCurve(getValue, { start, end }) {
  const startMs = start.getTime()
  const endMs = end.getTime()
  const samples = []
  // The samples extend past both ends, to detect an extremum in the first or last hour.
  for (
    let timeMs = startMs - MS_PER_HOUR;
    timeMs < endMs + 2 * MS_PER_HOUR;
    timeMs += MS_PER_HOUR
  ) {
    samples.push(createNode(getValue, timeMs))
  }
  const extrema = samples
    .slice(1, -1)
    .filter(
      ({ value }, index) =>
        (value - samples[index].value) * (samples[index + 2].value - value) <= 0,
    )
    .map((node) => refineExtremum(getValue, node))
  const nodes = [...samples, ...extrema]
    .filter(({ timeMs }) => timeMs >= startMs && timeMs < endMs)
    .sort((first, second) => first.timeMs - second.timeMs)
  return { getValue, nodes: [...nodes, createNode(getValue, endMs)] }
}

/** Every crossing of `threshold`, in time order, as `{ date, isRising }`. */
export function findCrossings({ getValue, nodes }, threshold) {
  const crossings = []
  for (let index = 1; index < nodes.length; index += 1) {
    const isRising = nodes[index].value >= threshold
    if (isRising === nodes[index - 1].value >= threshold) continue
    const timeMs = findRoot(getValue, threshold, nodes[index - 1], nodes[index])
    crossings.push({ date: new Date(timeMs), isRising })
  }
  return crossings
}

export function findMaximum({ nodes }) {
  const { timeMs, value } = nodes.reduce((best, node) => (node.value > best.value ? node : best))
  return { date: new Date(timeMs), value }
}
