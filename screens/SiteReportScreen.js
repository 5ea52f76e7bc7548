import { useState } from 'react'
import { View } from 'react-native'
import FadeIn from '../components/FadeIn'
import CoverageNotice from '../components/report/CoverageNotice'
import ReportHeader from '../components/report/ReportHeader'
import SkyTab from '../components/report/SkyTab'
import SunHoursTab from '../components/report/SunHoursTab'
import YieldTab from '../components/report/YieldTab'
import SaveFailedNotice from '../components/SaveFailedNotice'
import ScreenFrame from '../components/ScreenFrame'
import ScrollContent from '../components/ScrollContent'
import SegmentedControl from '../components/SegmentedControl'
import { useSite } from '../hooks/useSite'
import { useTranslation } from '../hooks/useTranslation'

const TAB_COMPONENTS = { yield: YieldTab, sunHours: SunHoursTab, sky: SkyTab }
const TAB_STYLE = { gap: 10 }

export default function SiteReportScreen({ route }) {
  const translate = useTranslation()
  const site = useSite(route.params.siteId)
  const [tabName, setTabName] = useState('yield')
  if (!site) return null

  const Tab = TAB_COMPONENTS[tabName]
  const tabOptions = Object.keys(TAB_COMPONENTS).map((name) => ({
    value: name,
    label: translate(`report.tabs.${name}`),
  }))
  return (
    <ScreenFrame>
      <ReportHeader site={site} />
      <View className="px-4 pb-2.5">
        <SegmentedControl
          label={translate('report.tabs.label')}
          options={tabOptions}
          value={tabName}
          onChange={setTabName}
        />
      </View>
      <ScrollContent key={tabName}>
        <SaveFailedNotice />
        <CoverageNotice site={site} />
        <FadeIn style={TAB_STYLE}>
          <Tab site={site} />
        </FadeIn>
      </ScrollContent>
    </ScreenFrame>
  )
}
