import { useNavigation } from '@react-navigation/native'
import { TextInput, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useTranslation } from '../../hooks/useTranslation'
import { selectIsPro } from '../../store/entitlementSlice'
import Badge from '../Badge'
import Icon from '../Icon'
import IconButton from '../IconButton'
import { colors, fonts } from '../theme'
import Wordmark from '../Wordmark'

const HEADER_CLASS_NAME = 'min-h-16 flex-row items-center gap-2.5 px-4 pb-3 pt-2'
const INPUT_STYLE = { fontFamily: fonts.regular, fontSize: 16, padding: 0 }

/** The wordmark with search and menu, or the search field while `query` is not null. */
export default function SitesHeader({ canSearch, query, onChangeQuery }) {
  const navigation = useNavigation()
  const translate = useTranslation()
  const isPro = useSelector(selectIsPro)

  if (query !== null) {
    return (
      <View className={HEADER_CLASS_NAME}>
        <View className="flex-1 flex-row items-center gap-2 rounded-full bg-card px-4">
          <Icon name="search" size={18} tone="secondary" />
          <TextInput
            autoFocus
            autoCorrect={false}
            aria-label={translate('sites.search.label')}
            placeholder={translate('sites.search.placeholder')}
            placeholderTextColor={colors.secondary}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            returnKeyType="search"
            className="h-11 min-w-0 flex-1 text-primary"
            style={INPUT_STYLE}
            value={query}
            onChangeText={onChangeQuery}
          />
        </View>
        <IconButton
          icon="close"
          label={translate('general.close')}
          onPress={() => onChangeQuery(null)}
        />
      </View>
    )
  }

  return (
    <View className={HEADER_CLASS_NAME}>
      <Wordmark />
      <View className="flex-1">{isPro && <Badge label="Pro" />}</View>
      {canSearch && (
        <IconButton
          icon="search"
          label={translate('sites.search.label')}
          onPress={() => onChangeQuery('')}
        />
      )}
      <IconButton
        icon="menu"
        label={translate('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  )
}
