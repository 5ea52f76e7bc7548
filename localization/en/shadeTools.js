export default {
  title: 'Edit the shade',
  layers: { skyline: 'Skyline', overhang: 'Overhang', trees: 'Trees' },
  hints: {
    skyline:
      'Drag along the top of what surrounds you. The rim is the horizon and the centre is straight up.',
    overhang:
      'Drag along the edge of a balcony, eave or canopy above you. Everything higher counts as shade.',
    trees:
      'Drag across trees that lose their leaves. From %{firstMonth} to %{lastMonth} they let half the light through.',
  },
  draw: 'Draw',
  erase: 'Erase',
  traceOverhang: 'Trace with the camera',
  whatIf: {
    title: 'What if',
    hint: 'Drag across a tree or wall at the height you would cut it to. Your scan stays as it is.',
    sunPerDay: 'sun a day',
    valuePerYear: 'a year',
    reset: 'Start over',
    unscannedTitle: 'No shade to remove',
    unscannedBody: 'Map the skyline first, then see what trimming a tree would gain.',
    scan: 'Map the shade',
  },
}
