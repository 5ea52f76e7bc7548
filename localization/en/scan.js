export default {
  siteName: 'Site %{number}',
  close: 'Close the scan',
  dismiss: 'Dismiss',
  overlaySummary: 'Camera view with the sun’s path for the chosen day, for June and for December.',
  moonLit: '%{percent} lit',
  readout: {
    sun: 'Sun: elevation %{elevation}, azimuth %{azimuth}',
    moon: 'Moon: elevation %{elevation}, azimuth %{azimuth}',
  },
  markers: {
    todayArc: { rise: 'Sunrise %{time}', peak: 'Peak %{time}', set: 'Sunset %{time}' },
    juneArc: {
      rise: 'June sunrise %{time}',
      peak: 'June peak %{time}',
      set: 'June sunset %{time}',
    },
    decemberArc: {
      rise: 'December sunrise %{time}',
      peak: 'December peak %{time}',
      set: 'December sunset %{time}',
    },
    moonArc: { rise: 'Moonrise %{time}', peak: 'Moon peak %{time}', set: 'Moonset %{time}' },
  },
  toolbar: {
    mapShade: 'Map shade',
    moon: 'Moon',
    align: 'Align',
    shutter: 'Take a photo (%{photoCount} of %{maxCount} taken)',
  },
  time: {
    scrubber: 'Time of day',
    now: 'Now',
    pickDate: '%{time}, %{date}. Choose another date',
  },
  map: {
    coverage: 'Share of the sun’s path that is mapped',
    tool: 'How to map the shade',
    tools: { automatic: 'Automatic', trace: 'Trace', edit: 'Edit' },
    startTracing: 'Start tracing',
    pauseTracing: 'Pause tracing',
    traceInstead: 'Trace it instead',
    standHere: 'Stand where the panel or plant will be',
    actions: {
      turnLeft: 'Turn left slowly',
      turnRight: 'Turn right slowly',
      tiltUp: 'Tilt the phone up',
      tiltDown: 'Tilt the phone down',
      hold: 'Hold still a moment',
    },
    missing: {
      morning: 'The morning sky is still missing',
      midday: 'The midday sky is still missing',
      afternoon: 'The afternoon sky is still missing',
    },
    done: { title: 'The sun’s path is mapped', body: 'Fix any mistakes with Edit, or tap Done' },
    rejections: {
      moved: { title: 'A little slower', body: 'The sky is read while the phone is steady' },
      blurred: { title: 'The picture is blurred', body: 'Hold still, and check the lens is clean' },
      rolled: { title: 'Hold the phone upright', body: 'The sky cannot be read sideways' },
      tooDark: { title: 'Too dark to see the sky', body: 'You can still trace the skyline' },
      captureFailed: {
        title: 'The camera is not responding',
        body: 'You can still trace the skyline',
      },
    },
    skyline: {
      trace: { title: 'Aim at a roof or treetop', body: 'Then tap the pencil to start tracing' },
      tracing: { title: 'Follow the skyline', body: 'Keep the circle on its edge' },
      edit: { title: 'Draw with a finger', body: 'Drag to correct the skyline' },
    },
    overhang: {
      trace: {
        title: 'Aim at the overhang’s lower edge',
        body: 'Then tap the pencil to start tracing',
      },
      tracing: {
        title: 'Follow the overhang’s edge',
        body: 'Everything above the line counts as shade',
      },
      edit: {
        title: 'Draw the overhang’s lower edge',
        body: 'Everything above the line counts as shade',
      },
    },
  },
  compass: {
    hint: 'Opens the compass corrections',
    status: {
      aligned: 'Aligned ±%{bound}',
      good: 'Compass good ±%{bound}',
      fair: 'Compass fair ±%{bound}',
      poor: 'Compass poor ±%{bound}',
      unreliable: 'Compass unreliable',
      unchecked: 'Compass unchecked',
    },
    advice: {
      aligned: 'The paths are lined up with the real sky. Align again if they drift.',
      unaligned: 'Even a good compass can be some degrees off. Align for an exact result.',
      calibration: 'Wave the phone in a figure 8 a few times, or align for an exact result.',
      interference: 'Metal or a magnet nearby is pulling the compass. Step away from it, or align.',
    },
    nudge: 'Nudge the paths',
    nudgeLeft: 'Nudge the paths 1° to the left',
    nudgeRight: 'Nudge the paths 1° to the right',
    align: 'Align on the sun or moon',
  },
  align: {
    warning: 'Never look at the sun. Watch only the screen.',
    sun: {
      title: 'Put the real sun in the circle',
      body: 'Hold the phone upright and steady, then tap.',
      action: 'Align on the sun',
    },
    moon: {
      title: 'Put the real moon in the circle',
      body: 'Hold the phone upright and steady, then tap.',
      action: 'Align on the moon',
    },
    unavailable: {
      title: 'Nothing to align on right now',
      body: 'The sun and moon are below the horizon or straight overhead.',
      action: 'Nudge by hand',
    },
  },
  notices: {
    aligned: { title: 'Lined up with the sky', body: 'The shade you have mapped moved with it.' },
    rolled: { title: 'Hold the phone upright', body: 'Then try again.' },
    offTarget: {
      title: 'That does not match the sky',
      body: 'Check what is in the circle, and that the location and the phone’s clock are right.',
    },
    photoLimit: {
      title: 'All %{maxCount} photos are taken',
      body: 'Delete one to make room for another.',
    },
    photoFailed: {
      title: 'The photo was not saved',
      body: 'Try again. If it keeps failing, free up some space.',
    },
    interference: {
      title: 'The compass is disturbed',
      body: 'Step away from metal and magnets, or tap Align.',
    },
    calibration: {
      title: 'The compass needs calibrating',
      body: 'Wave the phone in a figure 8.',
    },
  },
  menu: {
    open: 'More options',
    close: 'Close the menu',
    nightMode: 'Night mode',
    overhang: { title: 'Map an overhang', body: 'A balcony, eave or canopy above' },
    skyline: { title: 'Map the skyline', body: 'Trees, buildings and hills' },
    clear: 'Clear the mapped shade',
    removePhoto: 'Delete the last photo',
  },
  fallback: {
    reasons: {
      denied: 'The camera is not allowed.',
      blocked: 'The camera is not allowed.',
      failed: 'The camera did not start.',
      noMotion: 'This phone cannot tell where it is pointing, so there is no camera view.',
    },
    actions: { denied: 'Allow camera', blocked: 'Phone settings', failed: 'Try again' },
    hints: {
      skyline:
        'Draw your skyline with a finger. The rim is the horizon, the centre is straight up.',
      overhang: 'Draw the overhang’s edge with a finger. The centre is straight up.',
    },
  },
  otherDraft: {
    title: 'Another scan is unfinished',
    body: 'Finish it from your list of sites first, or discard it to scan this site.',
    discard: 'Discard it and scan',
    keep: 'Go back',
  },
  leave: {
    title: 'Leave this scan?',
    body: 'What you have mapped and photographed is not saved to a site until you tap Done.',
    keepDraft: 'Finish later',
    discard: 'Discard scan',
    stay: 'Keep scanning',
  },
}
