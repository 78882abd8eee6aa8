import { createCompany } from '../../../server/src/modules/companies/service.js';

/** Name, NIP, phone, address. The companies are invented; each NIP has a valid checksum. */
// prettier-ignore
const COMPANY_ROWS = {
  sawmill: ['Tartak Żywiec Sp. z o.o.', '5537993084', '+48336644819', 'ul. Leśna 14, 34-300 Żywiec'],
  hotel: ['Hotel Bałtyk', '5851777731', '+48586897465', 'ul. Nadmorska 8, 81-731 Sopot'],
  mall: ['Galeria Łódź', '7253631970', '+48426856570', 'al. Tkacka 15, 90-307 Łódź'],
  courier: ['Szybka Paczka', '5273179207', '+48226850450', 'ul. Logistyczna 4, 02-230 Warszawa'],
  fittings: ['Okucia Sowa', '5548161944', '+48526692988', 'ul. Fordońska 112, 85-739 Bydgoszcz'],
  lacquers: ['Lakiery Mazur', '7391301406', '+48896254650', 'ul. Towarowa 9, 10-416 Olsztyn'],
  fabrics: ['Tkaniny Bielskie S.A.', '5472597054', '+48336609849', 'ul. Sukiennicza 3, 43-300 Bielsko-Biała'],
  glass: ['Szkło Krosno-Pol', '6847217529', '+48136448491', 'ul. Hutnicza 21, 38-400 Krosno'],
  power: ['Energia Warta S.A.', '7787576342', '+48616717149', 'ul. Elektryczna 2, 61-016 Poznań'],
  telecom: ['Telesieć Polska', '5268381314', '+48226408776', 'ul. Prosta 51, 00-838 Warszawa'],
  leasing: ['Auto Leasing Zachód', '8976585733', '+48716479373', 'ul. Legnicka 48, 54-202 Wrocław'],
  cleaning: ['Czyste Biuro', '7796873275', '+48616664590', 'ul. Dąbrowskiego 77, 60-529 Poznań'],
  packaging: ['Kartonex', '6184806784', '+48626342059', 'ul. Wrocławska 152, 62-800 Kalisz'],
  machines: ['Serwis Maszyn Gajda', '7882495420', '+48616225225', 'ul. Przemysłowa 6, 64-300 Nowy Tomyśl'],
  haulier: ['Trans-Wielkopolska', '6656159376', '+48636760345', 'ul. Spółdzielców 18, 62-510 Konin'],
  insurer: ['Ubezpieczenia Piast', '8964173456', '+48716511611', 'pl. Solny 11, 50-061 Wrocław'],
  lawyers: ['Kancelaria Sikora i Wspólnicy', '7815148234', '+48616691846', 'ul. Święty Marcin 29, 61-806 Poznań'],
  school: ['Szkoła Podstawowa nr 7 w Gnieźnie', '7847167281', '+48616880552', 'ul. Szkolna 7, 62-200 Gniezno'],
  restaurant: ['Restauracja Pod Lipą', '6764306673', '+48126807391', 'ul. Grodzka 35, 31-001 Kraków'],
  architects: ['Pracownia Forma', '5832162135', '+48586612228', 'ul. Długa 62, 80-831 Gdańsk'],
  developer: ['Osiedle Zielone Tarasy', '9511375674', '+48226215666', 'ul. Klimczaka 5, 02-797 Warszawa'],
  guesthouse: ['Pensjonat Śnieżka', '6112573170', '+48756677418', 'ul. Górska 19, 58-540 Karpacz'],
  library: ['Biblioteka Miejska w Lesznie', '6971086237', '+48656498521', 'ul. Słowiańska 24, 64-100 Leszno'],
  retailer: ['Salon Dom i Styl', '6349464594', '+48326807906', 'ul. Chorzowska 107, 40-101 Katowice'],
  fair: ['Targi Meblowe Expo', '7772540504', '+48616615184', 'ul. Głogowska 10, 60-734 Poznań'],
};

const FIRST_COMPANY_DAYS_AGO = 138;

export function getCompany(key) {
  const [name, taxId, phone, address] = COMPANY_ROWS[key];
  return { name, taxId, phone, address };
}

export function planCompanies({ timeline, getId }) {
  Object.keys(COMPANY_ROWS).forEach((key, index) => {
    timeline.addAction({
      daysAgo: FIRST_COMPANY_DAYS_AGO - Math.floor(index / 2),
      by: index % 2 === 0 ? 'employee' : 'seller',
      runAction: context =>
        createCompany(context, { id: getId('company', key), ...getCompany(key) }),
    });
  });
}
