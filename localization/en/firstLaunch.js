export default {
  tagline: 'Point at the sky. See what the sun is worth here.',
  features: {
    paths: 'The sun’s and moon’s paths, live in your camera',
    yield: 'Shade, solar yield and sun hours for any spot',
    offline: 'Works offline, with no account',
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
