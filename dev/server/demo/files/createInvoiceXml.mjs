import { fromMinorUnits, toMinorUnits } from '@parafa/domain/money';

import { OWN_COMPANY } from './createDocumentPdf.mjs';

/** Description, unit, quantity, net unit price. With 23% VAT they come to 9,102.00. */
const LINES = [
  ['Lakier poliuretanowy matowy, 20 l', 'szt.', 10, 640],
  ['Utwardzacz do lakieru, 5 l', 'szt.', 8, 105],
  ['Dostawa', 'usł.', 1, 160],
];

function buildPartyXml({ name, taxId, address }) {
  return `<DaneIdentyfikacyjne><NIP>${taxId}</NIP><Nazwa>${name}</Nazwa></DaneIdentyfikacyjne>
    <Adres><KodKraju>PL</KodKraju><AdresL1>${address}</AdresL1></Adres>`;
}

function buildLineXml([description, unit, quantity, unitPrice], index) {
  return `<FaWiersz>
      <NrWierszaFa>${index + 1}</NrWierszaFa><P_7>${description}</P_7><P_8A>${unit}</P_8A>
      <P_8B>${quantity}</P_8B><P_9A>${unitPrice}</P_9A><P_11>${quantity * unitPrice}</P_11><P_12>23</P_12>
    </FaWiersz>`;
}

/** The lacquer supplier's invoice, in the FA(3) format. */
export function createInvoiceXml({ company, externalNumber, docDate, dueDate, amountGross }) {
  const amountNet = LINES.reduce((sum, [, , quantity, unitPrice]) => sum + quantity * unitPrice, 0);
  const amountVat = fromMinorUnits(toMinorUnits(amountGross) - amountNet * 100);
  const xml = `<?xml version="1.0" encoding="UTF-8"?>
<Faktura xmlns="http://crd.gov.pl/wzor/2025/06/25/13775/">
  <Naglowek>
    <KodFormularza kodSystemowy="FA (3)" wersjaSchemy="1-0E">FA</KodFormularza>
    <WariantFormularza>3</WariantFormularza>
  </Naglowek>
  <Podmiot1>${buildPartyXml(company)}</Podmiot1>
  <Podmiot2>${buildPartyXml(OWN_COMPANY)}</Podmiot2>
  <Fa>
    <KodWaluty>PLN</KodWaluty><P_1>${docDate}</P_1><P_2>${externalNumber}</P_2>
    <P_13_1>${amountNet}</P_13_1><P_14_1>${amountVat}</P_14_1><P_15>${amountGross}</P_15>
    <RodzajFaktury>VAT</RodzajFaktury>
    ${LINES.map(buildLineXml).join('')}
    <Platnosc>
      <TerminPlatnosci><Termin>${dueDate}</Termin></TerminPlatnosci>
      <FormaPlatnosci>6</FormaPlatnosci>
      <RachunekBankowy><NrRB>61109010140000071219812874</NrRB><NazwaBanku>Bank Warmiński S.A.</NazwaBanku></RachunekBankowy>
    </Platnosc>
  </Fa>
</Faktura>
`;
  const fileName = `${externalNumber.replaceAll('/', '-')}.xml`;
  return { fileName, mimeType: 'application/xml', bytes: Buffer.from(xml) };
}
