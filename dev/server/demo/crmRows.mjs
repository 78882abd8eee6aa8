/** Company key, name, role, phone, mailbox. The people are invented. */
// prettier-ignore
export const CONTACT_ROWS = {
  hotelManager: ['hotel', 'Joanna Mazur', 'General manager', '+48601234567', 'joanna.mazur'],
  hotelEngineer: ['hotel', 'Robert Świątek', 'Chief engineer', '+48602418730', 'robert.swiatek'],
  mallLeasing: ['mall', 'Łukasz Pawlak', 'Leasing director', '+48604771205', 'lukasz.pawlak'],
  sawmillSales: ['sawmill', 'Bogdan Górski', 'Sales', '+48606903114', 'bogdan.gorski'],
  lawyerPartner: ['lawyers', 'Agnieszka Sikora', 'Partner', '+48501627348', 'agnieszka.sikora'],
  restaurantOwner: ['restaurant', 'Celina Żurek', 'Owner', '+48509114826', 'celina.zurek'],
  architect: ['architects', 'Igor Malinowski', 'Lead architect', '+48692350471', 'igor.malinowski'],
  developerBuyer: ['developer', 'Dorota Krawczyk', 'Purchasing', '+48695208193', 'dorota.krawczyk'],
  guesthouseOwner: ['guesthouse', 'Stanisław Baran', 'Owner', '+48603559012', 'stanislaw.baran'],
  librarian: ['library', 'Maria Lewandowska', 'Director', null, 'maria.lewandowska'],
};

/** Company key, title, value, currency, owner, days until the expected close, days ago of each stage. */
// prettier-ignore
export const OPPORTUNITY_ROWS = {
  hotelRooms: ['hotel', '40 hotel rooms', '164000', 'PLN', 'employee', 3, { lead: 34, qualified: 23, proposal: 5 }],
  lawOffice: ['lawyers', 'Office fit-out, 2nd floor', '51500', 'PLN', 'approver', 17, { lead: 28, proposal: 9 }],
  cafeChairs: ['restaurant', 'Café chairs and tables', '17800', 'PLN', 'seller', 31, { lead: 19, proposal: 4 }],
  foodCourt: ['mall', 'Food court seating', '96000', 'PLN', 'seller', 45, { lead: 26, qualified: 12 }],
  showFlats: ['developer', 'Kitchens for 3 show flats', '58400', 'PLN', 'employee', -2, { lead: 41, qualified: 20 }],
  berlinOffice: ['architects', 'Reception desk for a Berlin office', '12400', 'EUR', 'employee', 24, { lead: 15, qualified: 6 }],
  readingRoom: ['library', 'Reading room shelving', '43300', 'PLN', 'seller', 70, { lead: 8 }],
  guestRooms: ['guesthouse', 'Beds for 12 guest rooms', '55000', 'PLN', 'employee', null, { lead: 2 }],
  hotelLobby: ['hotel', 'Lobby and bar', '72900', 'PLN', 'employee', -60, { lead: 110, proposal: 85, won: 62 }],
  classrooms: ['school', 'Desks for 6 classrooms', '38200', 'PLN', 'seller', -30, { lead: 90, proposal: 58, lost: 33 }],
};

/** Contact key, type, days ago, time, author, text. */
// prettier-ignore
export const ACTIVITY_ROWS = [
  ['hotelManager', 'email', 34, '08:40', 'seller', 'First enquiry: they renovate two floors before the season.'],
  ['hotelEngineer', 'meeting', 23, '11:00', 'employee', 'Measured the second and third floors.'],
  ['hotelManager', 'call', 1, '09:05', 'employee', 'Wants a walnut sample before Friday.'],
  ['mallLeasing', 'meeting', 12, '13:30', 'seller', 'The budget is confirmed. The seats must be fire-rated.'],
  ['lawyerPartner', 'email', 9, '15:20', 'approver', 'Sent the offer with two finishes to choose from.'],
  ['restaurantOwner', 'call', 4, '10:15', 'seller', 'Asks whether the chairs can be stacked.'],
  ['developerBuyer', 'note', 3, '16:00', 'employee', 'On leave until Monday. The decision moves by a week.'],
  ['sawmillSales', 'call', 6, '08:20', 'employee', 'Dry oak is in stock again. The price holds until March.'],
];
