export default {
  modelledSource:
    'Yearly sunshine comes from satellite data and weather models (%{source}); the months are estimated from the yearly total.',
  satelliteSource: 'Monthly sunshine comes from satellite measurements (%{source}, %{period}).',
  estimatedMonths: 'Months are estimated from the yearly total',
}
