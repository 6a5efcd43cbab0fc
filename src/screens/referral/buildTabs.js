/** A tab has no count while only the referral's summary is known. */
export function buildTabs({ referral, flags, emails }) {
  const openFlagCount =
    flags?.filter(flag => flag.open).length ?? referral.openFlagCount;
  return [
    { key: 'details', label: 'Details' },
    { key: 'eligibility', label: 'Eligibility' },
    { key: 'flags', label: 'Flags', count: openFlagCount },
    { key: 'emails', label: 'Emails', count: emails?.length },
  ];
}
