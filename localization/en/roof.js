export default {
  title: 'Roof faces',
  total: '%{size} in total',
  explanation:
    'Enter each side of the roof that gets panels. An east-west roof is two faces. All faces share this site’s skyline.',
  add: 'Add a roof face',
  remove: 'Remove face %{number}',
  limit: 'A site can have %{max} roof faces.',
  measure: {
    title: 'Measure the roof',
    instructions:
      'Lay the phone flat on the roof or a panel, or hold it against a rafter. It can point any way. Stay where you can stand safely.',
    use: 'Use these angles',
    delayed: 'Measure in %{seconds} seconds',
    delayedHint: 'Can’t see the screen? The phone vibrates when it has measured.',
    counting: 'Hold the phone in place… %{seconds}',
    again: 'Measure again',
    flat: 'Flat',
    interference:
      'Metal nearby is disturbing the compass. The tilt is right, but check the facing on a map.',
    poorCompass: 'The compass needs calibrating. Move the phone in a figure 8 first.',
    noSensorTitle: 'This phone cannot measure angles',
    noSensorBody: 'It has no motion sensor. Set tilt and facing with the sliders.',
  },
}
