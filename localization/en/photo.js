export default {
  title: 'Photo %{number} of %{total}',
  subtitle: 'Facing %{bearing} · %{date}',
  description: 'Photo %{number}, facing %{bearing}',
  zoomHint: 'Pinch or double-tap to zoom.',
  select: 'Show photo %{number}',
  overlay: 'Sun paths',
  share: 'Share',
  fileSuffix: 'photo %{number}',
  delete: {
    title: 'Delete this photo?',
    message: 'It is removed from this site and its exports for good. The mapped skyline stays.',
    confirm: 'Delete photo',
  },
  missing: {
    title: 'This photo is missing',
    body: 'Its file is no longer on this phone. Delete it here, and take a new one in a rescan.',
  },
}
