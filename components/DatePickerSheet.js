import { useTranslation } from '../hooks/useTranslation'
import Button from './Button'
import MonthCalendar from './lightTimes/MonthCalendar'
import Sheet from './Sheet'

/** Choosing a day calls `onSelect` with its YYYY-MM-DD date, and then `onClose`. */
export default function DatePickerSheet({ isVisible, localDate, todayDate, onSelect, onClose }) {
  const translate = useTranslation()

  function handleSelect(selectedDate) {
    onSelect(selectedDate)
    onClose()
  }

  return (
    <Sheet isVisible={isVisible} title={translate('lightTimes.datePicker.title')} onClose={onClose}>
      <MonthCalendar localDate={localDate} todayDate={todayDate} onSelect={handleSelect} />
      <Button
        isCompact
        variant="secondary"
        label={translate('lightTimes.datePicker.today')}
        onPress={() => handleSelect(todayDate)}
      />
    </Sheet>
  )
}
