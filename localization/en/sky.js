export default {
  summary:
    'Sky diagram with the sun’s paths. %{coverage} of the skyline is mapped, and its highest point is at %{elevation}.',
  legend: {
    today: 'Today',
    june: 'June',
    december: 'December',
    blocked: 'In shade',
    unknown: 'Not scanned',
    overhang: 'Overhang',
    deciduous: 'Bare in winter',
  },
}
