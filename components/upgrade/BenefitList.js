import { useTranslation } from '../../hooks/useTranslation'
import { FREE_SITE_COUNT } from '../../store/siteLocks'
import Card from '../Card'
import IconHeading from '../IconHeading'

const BENEFIT_ICONS = { sites: 'infinite', ads: 'eye-off', once: 'sunny' }

export default function BenefitList() {
  const translate = useTranslation()
  return (
    <Card className="gap-3.5">
      {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
        <IconHeading
          key={name}
          icon={icon}
          title={translate(`upgrade.benefits.${name}.title`)}
          body={translate(`upgrade.benefits.${name}.body`, { siteCount: FREE_SITE_COUNT })}
        />
      ))}
    </Card>
  )
}
