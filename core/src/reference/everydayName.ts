const TRADING_AS = /^.*\b(?:d\/b\/a\/?|dba|t\/a)\s+/i;
const LEGAL_FORMS = [
  ...['(?:(?:open|closed|public|private) )?(?:joint )?stock(?: aviation)? company'],
  ...['limited liability company', 'limited', 'corporation', 'incorporated', 'company', 'berhad'],
  ...'llc ltd ltda ltee inc corp co plc gmbh kg ag ab as aps oy oyj ou sia uab kft lp'.split(' '),
  ...'jsc cjsc ojsc pjsc ooo pt pte pty pvt private sdn bhd wll spa sas sac srl sa nv'.split(' '),
  ...['(?:[a-z]\\.){1,4}[a-z]?', 'a/s', 'de c\\.?v'],
];
const FORM = `\\(?(?:${LEGAL_FORMS.join('|')})\\.?\\)?`;
const TRAILING_FORMS = new RegExp(`(?:[\\s,&]+${FORM})+[\\s,]*$`, 'i');
const LEADING_FORM =
  /^(?:.*(?:stock|liability)(?: aviation)? company|LLC|[COP]?JSC|OOO|P\.?T\.?) +/i;

/** "Cape Air" for "Hyannis Air Service, Inc. d/b/a Cape Air". */
export function everydayName(legalName: string): string {
  const name = legalName.replace(TRADING_AS, '').replaceAll('"', '').trim();
  return name.replace(TRAILING_FORMS, '').replace(LEADING_FORM, '').trim() || name;
}
