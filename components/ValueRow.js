import AppText from './AppText'
import ListRow from './ListRow'

/** A ListRow whose value is the point of the row. */
export default function ValueRow({ value, ...rowProps }) {
  return (
    <ListRow {...rowProps}>
      <AppText isTabular variant="heading" className="max-w-[50%] text-right">
        {value}
      </AppText>
    </ListRow>
  )
}
