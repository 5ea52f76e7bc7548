import { useNavigation } from '@react-navigation/native'
import ListRow from '../ListRow'

/** A ListRow that opens the screen `route` with `params`. */
export default function RouteRow({ route, params, ...rowProps }) {
  const navigation = useNavigation()
  return <ListRow onPress={() => navigation.navigate(route, params)} {...rowProps} />
}
