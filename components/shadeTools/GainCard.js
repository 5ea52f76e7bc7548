import { useMemo } from 'react'
import { useFormatter } from '../../hooks/useFormatter'
import { useTranslation } from '../../hooks/useTranslation'
import { compareObstruction } from '../../utils/yield/whatIf'
import Card from '../Card'
import FigureColumn from '../FigureColumn'

/** The sun, energy and money that the site would gain with `obstruction` in place of its own. */
export default function GainCard({ site, obstruction }) {
  const translate = useTranslation()
  const formatter = useFormatter()
  const gain = useMemo(() => compareObstruction(site, obstruction), [site, obstruction])
  const tone = gain.gainedKWh > 0 || gain.gainedSunHoursPerYear > 0 ? 'good' : 'secondary'

  return (
    <Card aria-live="polite" className="flex-row gap-2">
      <FigureColumn
        tone={tone}
        figure={`+${formatter.formatDuration(60 * gain.meanGainedSunHoursPerDay)}`}
        label={translate('shadeTools.whatIf.sunPerDay')}
      />
      <FigureColumn
        tone={tone}
        figure={`+${formatter.formatNumber(gain.gainedKWh)}`}
        label={translate('general.kWhPerYear')}
      />
      <FigureColumn
        tone={tone}
        figure={`+${formatter.formatMoney(gain.gainedValue)}`}
        label={translate('shadeTools.whatIf.valuePerYear')}
      />
    </Card>
  )
}
