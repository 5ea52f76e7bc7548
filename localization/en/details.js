export default {
  title: 'Customer and notes',
  customer: 'Customer',
  address: 'Address',
  notes: 'Notes',
  hint: 'These appear in the exported report, and you can search your sites by them.',
  solarAccess: {
    title: 'Solar access',
    unit: 'a year',
    explanation: 'Sunlight on the panels with shade, as a share of the sunlight without it.',
    tof: 'Tilt and orientation factor (TOF)',
    tofExplanation:
      'Sunlight at this tilt and facing, as a share of the best angle’s, both without shade.',
    tsrf: 'Total solar resource fraction (TSRF)',
    tsrfExplanation: 'Solar access × TOF: the share of the best possible sunlight that arrives.',
    byFace: 'By roof face',
    faceFigures: 'Solar access %{solarAccess} · TOF %{tof} · TSRF %{tsrf}',
  },
}
