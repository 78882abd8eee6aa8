export function buildLineXml(description = 'Deska dębowa') {
  return `<FaWiersz>
    <NrWierszaFa>1</NrWierszaFa><P_7>${description}</P_7><P_8A>szt.</P_8A><P_8B>10</P_8B>
    <P_9A>100</P_9A><P_11>1000</P_11><P_12>23</P_12>
  </FaWiersz>`;
}

const PAYMENT_XML = `<Platnosc>
  <TerminPlatnosci><Termin>2027-01-22</Termin></TerminPlatnosci>
  <FormaPlatnosci>6</FormaPlatnosci>
  <RachunekBankowy><NrRB>61109010140000071219812874</NrRB><NazwaBanku>Bank Leśny</NazwaBanku></RachunekBankowy>
</Platnosc>`;

/** A small FA(3) invoice. Every option is inserted as XML, without escaping. */
export function buildInvoiceXml({
  version = 3,
  sellerName = 'Tartak Żywiec',
  buyerName = 'Nowak Meble',
  number = 'FV 12/01/27',
  date = '2027-01-08',
  total = '1230',
  kind = 'VAT',
  content = buildLineXml(),
  payment = PAYMENT_XML,
} = {}) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<Faktura xmlns="http://crd.gov.pl/wzor/2025/06/25/13775/">
  <Naglowek>
    <KodFormularza kodSystemowy="FA (${version})">FA</KodFormularza>
    <WariantFormularza>${version}</WariantFormularza>
  </Naglowek>
  <Podmiot1>
    <DaneIdentyfikacyjne><NIP>5537993084</NIP><Nazwa>${sellerName}</Nazwa></DaneIdentyfikacyjne>
    <Adres><AdresL1>ul. Leśna 14</AdresL1><AdresL2>34-300 Żywiec</AdresL2></Adres>
  </Podmiot1>
  <Podmiot2>
    <DaneIdentyfikacyjne><NIP>5260250274</NIP><Nazwa>${buyerName}</Nazwa></DaneIdentyfikacyjne>
  </Podmiot2>
  <Fa>
    <KodWaluty>EUR</KodWaluty><P_1>${date}</P_1><P_2>${number}</P_2>
    <P_13_1>1000</P_13_1><P_14_1>230</P_14_1><P_14_1W>989</P_14_1W><P_15>${total}</P_15>
    <RodzajFaktury>${kind}</RodzajFaktury>
    ${content}
    ${payment}
  </Fa>
</Faktura>`;
}
