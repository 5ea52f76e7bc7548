import { useTranslation } from '../../hooks/useTranslation'
import RowGroup from '../RowGroup'
import ValueRow from '../ValueRow'

/** `readings` maps a translation key to its text, or to null or undefined when it is missing. */
export default function ReadingRows({ readings, footnote, children }) {
  const translate = useTranslation()
  return (
    <RowGroup footnote={footnote}>
      {Object.entries(readings).map(([key, text]) => (
        <ValueRow key={key} title={translate(key)} value={text ?? '–'} />
      ))}
      {children}
    </RowGroup>
  )
}
