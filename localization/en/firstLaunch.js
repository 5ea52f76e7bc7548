export default {
  tagline: 'See what the sun is worth, anywhere.',
  features: {
    paths: { title: 'Sun and moon paths', body: 'Live in your camera, for any date' },
    yield: { title: 'Solar yield and sun hours', body: 'With the real shade of your spot' },
    offline: {
      title: 'Offline and private',
      body: 'No account, and your sites stay on this phone',
    },
  },
  start: 'Get started',
  location: {
    title: 'Where is your sky?',
    body: 'The sun’s path depends on where you stand. Sunsill uses your location only while you use the app, and it never leaves this phone.',
    deniedTitle: 'Location is off',
    deniedBody:
      'Sunsill still works: you type or paste the coordinates of each spot. You can allow location in your phone’s settings at any time.',
  },
  camera: {
    title: 'See the sun’s path',
    body: 'The camera shows the paths on the real sky and maps the trees and buildings that shade you. Pictures stay on this phone.',
    deniedTitle: 'The camera is off',
    deniedBody:
      'Sunsill still works: you draw the skyline on a sky diagram. You can allow the camera in your phone’s settings at any time.',
  },
}
