import AppText from './AppText'

export default function Wordmark(props) {
  return (
    <AppText role="heading" variant="display" {...props}>
      Sunsill
    </AppText>
  )
}
