export default {
  title: 'Sunsill Pro',
  tagline: 'Keep every site open. Pay once.',
  lockedSites: {
    one: 'Pro opens your %{count} locked site again.',
    other: 'Pro opens your %{count} locked sites again.',
  },
  benefits: {
    sites: {
      title: 'Unlimited sites',
      body: 'Open them all, not just the latest %{siteCount}.',
    },
    ads: { title: 'No ads', body: 'Nothing between you and your sites.' },
    once: { title: 'Yours for good', body: 'One payment, no subscription.' },
  },
  loadingPrice: 'Getting the price…',
  buy: 'Buy for %{price}',
  buying: 'Waiting for the store…',
  unavailable: {
    title: 'The store is not available',
    body: 'Check your connection and try again. Everything else in Sunsill keeps working.',
  },
  outcome: {
    cancelled: { title: 'Purchase cancelled', body: 'You were not charged.' },
    pending: {
      title: 'Your payment is waiting for approval',
      body: 'Once it is approved, tap Buy again to unlock Pro. You pay only once.',
    },
    failed: {
      title: 'The purchase did not go through',
      body: 'Check your connection and try again. The store never charges twice for Pro.',
    },
  },
  restore: {
    title: 'Restore with receipt code',
    code: 'Receipt code',
    hint: 'You find it on the Sunsill Pro screen of the phone you bought Pro on.',
    submit: 'Restore Pro',
    invalid: 'This code does not match a purchase. Check it and try again.',
    failed: 'The store could not check the code. Check your connection and try again.',
  },
  active: {
    title: 'Pro is active',
    body: 'Thank you. All your sites are open and the ads are gone.',
    code: 'Your receipt code',
    codeHint: 'Keep it somewhere safe. It restores Pro on a new phone.',
    copy: 'Copy code',
    copied: 'Copied',
  },
}
