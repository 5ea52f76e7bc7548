import { useDispatch, useSelector } from 'react-redux'
import Icon from '../components/Icon'
import ListRow from '../components/ListRow'
import RowGroup from '../components/RowGroup'
import ScrollScreen from '../components/ScrollScreen'
import { useTranslation } from '../hooks/useTranslation'
import { LANGUAGES } from '../localization/languages'
import { selectSettings, updateSettings } from '../store/settingsSlice'

export default function LanguageScreen() {
  const dispatch = useDispatch()
  const translate = useTranslation()
  const chosenLanguage = useSelector(selectSettings).language
  const options = [
    { language: null, name: translate('settings.language.device') },
    ...Object.entries(LANGUAGES).map(([language, { name }]) => ({ language, name })),
  ]

  return (
    <ScrollScreen title={translate('settings.language.title')}>
      <RowGroup>
        {options.map(({ language, name }) => (
          <ListRow
            key={String(language)}
            role="radio"
            aria-checked={language === chosenLanguage}
            title={name}
            trailingIcon={null}
            onPress={() => dispatch(updateSettings({ language }))}
          >
            {language === chosenLanguage && <Icon name="checkmark" tone="accent" />}
          </ListRow>
        ))}
      </RowGroup>
    </ScrollScreen>
  )
}
