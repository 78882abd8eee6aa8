/**
 * Each row: key, days ago, owner, counterparty, title, then the type's own columns, then options
 * (`addressee`, `currency`, `isDraft`, `hasNoFile`).
 */

/** Then: gross amount. */
// prettier-ignore
const INVOICE_ROWS = [
  ['oakBoards', 4, 'employee', 'sawmill', 'Oak boards, 120 pieces', '18450.00'],
  ['hinges', 6, 'employee', 'fittings', 'Hinges and drawer runners', '6273.00'],
  ['lacquer', 2, 'designer', 'lacquers', 'Matt lacquer, 200 litres', '9102.00'],
  ['transport', 1, 'seller', 'haulier', 'Transport to Sopot', '3444.00'],
  ['velvet', 2, 'employee', 'fabrics', 'Upholstery velvet, 85 m', '7841.25'],
  ['spindle', 5, 'employee', 'machines', 'CNC spindle repair', '4920.00'],
  ['expressParcels', 9, 'employee', 'courier', 'Express parcels', '912.66'],
  ['fairStand', 12, 'seller', 'fair', 'Stand at the furniture fair', '2890.00', { currency: 'EUR' }],
  ['boxes', 17, 'employee', 'packaging', 'Cardboard boxes and corners', '2152.50'],
  ['correction', 24, 'employee', 'sawmill', 'Correction: 6 cracked boards', '-922.50'],
  ['beech', 38, 'employee', 'sawmill', 'Beech boards, 90 pieces', '12361.50'],
  ['glassTops', 55, 'designer', 'glass', 'Tempered glass table tops', '5596.50'],
  ['legalAdvice', 83, 'admin', 'lawyers', 'Legal advice on the lease', '3075.00'],
  ['sandingBelts', 1, 'employee', 'machines', 'Sanding belts', '688.80', { isDraft: true }],
];

/** Then: gross amount, subject. */
// prettier-ignore
const CONTRACT_ROWS = [
  ['hotelContract', 3, 'seller', 'hotel', 'Furnishing 40 hotel rooms', '412000.00', 'Beds, wardrobes and desks in oak for 40 rooms, delivered in two stages.'],
  ['leaseAnnex', 8, 'approver', 'mall', 'Showroom lease annex', '88560.00', 'The lease of unit 114 is extended by 12 months at the current rent.'],
  ['timberSupply', 47, 'employee', 'sawmill', 'Annual timber supply', '240000.00', 'Monthly deliveries of kiln-dried oak and beech at fixed prices.'],
  ['schoolDesks', 72, 'seller', 'school', 'Desks for six classrooms', '96300.00', '150 adjustable desks with chairs, assembled on site.'],
  ['insurance', 104, 'admin', 'insurer', 'Workshop insurance', '21400.00', 'The workshop, its machines and its stock are insured against fire, flood and theft.'],
  ['vanLease', 118, 'admin', 'leasing', 'Delivery van lease', '139482.00', 'One delivery van is leased for 36 months, with servicing included.'],
  ['dealer', 2, 'approver', 'retailer', 'Dealer agreement', null, 'The Warta collection is sold in three showrooms in Silesia.', { isDraft: true }],
];

/** Then: text. */
// prettier-ignore
const INCOMING_ROWS = [
  ['complaint', 1, 'receptionist', 'hotel', 'Complaint about table finish', 'The lacquer on four restaurant tables has turned cloudy. Please inspect them and propose a repair.', { addressee: 'employee' }],
  ['libraryEnquiry', 3, 'receptionist', 'library', 'Enquiry: reading room shelves', 'Please quote for 60 metres of oak shelving for our new reading room.', { addressee: 'seller' }],
  ['priceRise', 14, 'receptionist', 'fittings', 'Notice of new prices', 'Our prices rise by 4% next quarter. Orders already confirmed keep their price.', { addressee: 'employee' }],
  ['chairs', 33, 'receptionist', 'restaurant', 'Loose joints in two chairs', 'Two of the chairs delivered last spring have loose back joints. Please repair them under warranty.', { addressee: 'employee' }],
  ['invitation', 61, 'receptionist', 'fair', 'Invitation to the furniture fair', 'We invite you to exhibit in hall 5. Stands booked this month are 10% cheaper.', { addressee: 'approver' }],
  ['showFlat', 90, 'receptionist', 'developer', 'Order for the show flat', 'We order a kitchen and two wardrobes for our show flat, as in your offer.', { addressee: 'seller' }],
  ['powerCut', 111, 'receptionist', 'power', 'Planned power cut', 'The supply to your workshop will be off next Saturday from 7:00 to 13:00.', { addressee: 'foreman' }],
];

// prettier-ignore
const OUTGOING_ROWS = [
  ['hotelOffer', 7, 'seller', 'hotel', 'Offer for 40 hotel rooms', 'We offer beds, wardrobes and desks in solid oak, delivered within ten weeks. The offer is valid for 30 days.'],
  ['reminder', 11, 'accountant', 'developer', 'Payment reminder', 'Our invoice for the show flat is 14 days overdue. Please pay it within a week.'],
  ['guesthouseOffer', 20, 'seller', 'guesthouse', 'Offer for a breakfast room', 'We offer 12 beech tables with 48 chairs, in a finish of your choice.'],
  ['crackedBoards', 31, 'employee', 'sawmill', 'Claim for cracked boards', 'Six boards of the last delivery are cracked along the grain. Please correct the invoice.'],
  ['drawings', 66, 'designer', 'architects', 'Drawings for the reception desk', 'We send the workshop drawings for your approval before production starts.'],
  ['termination', 97, 'admin', 'telecom', 'Cancelling the fax line', 'We cancel our fax line at the end of the current billing period.'],
  ['chairsReply', 2, 'employee', 'restaurant', 'Care instructions for oiled oak', 'Wipe the tops with a damp cloth and oil them twice a year.', { isDraft: true, hasNoFile: true }],
];

// prettier-ignore
const INTERNAL_ROWS = [
  ['stocktaking', 5, 'admin', null, 'Stocktaking schedule', 'The warehouse closes for stocktaking on the last Friday of the month. Collect your materials a day earlier.'],
  ['priceList', 15, 'approver', null, 'Price list of the Warta collection', 'These net prices apply to all new offers. A discount above 8% needs approval.'],
  ['finishes', 22, 'designer', null, 'New oak finishes', 'Six finishes passed the scratch test and can be offered to customers.'],
  ['safety', 58, 'foreman', null, 'Safety rules for the paint shop', 'Wear a mask and switch on the extraction before spraying. Store solvents in the steel cabinet.'],
  ['travelPolicy', 115, 'admin', null, 'Business travel policy', 'Agree each trip with your manager first, and hand in receipts within seven days.'],
];

/** Counterparty, title, and the gross amount of each of the last four months, oldest first. */
// prettier-ignore
const MONTHLY_INVOICE_ROWS = [
  ['power', 'Electricity', ['7318.44', '7902.10', '8655.73', '9120.58']],
  ['telecom', 'Phones and internet', ['1082.40', '1033.20', '1033.20', '1057.80']],
  ['leasing', 'Van lease instalment', ['3874.50', '3874.50', '3874.50', '3874.50']],
  ['cleaning', 'Office cleaning', ['1476.00', '1476.00', '1845.00', '1476.00']],
  ['mall', 'Showroom rent', ['7380.00', '7380.00', '7380.00', '7380.00']],
  ['courier', 'Courier services', ['744.15', '803.19', '1190.64', '868.38']],
  ['haulier', 'Customer deliveries', ['5289.00', '6150.00', '4735.50', '6888.00']],
];

function parseRows(type, rows, columns) {
  return rows.map(([key, daysAgo, owner, company, title, ...values]) => ({
    ...{ key, type, daysAgo, owner, company, title },
    ...Object.fromEntries(columns.map((column, index) => [column, values[index]])),
    ...values[columns.length],
  }));
}

export const MONTHLY_INVOICES = MONTHLY_INVOICE_ROWS.flatMap(([company, title, amounts], index) =>
  amounts.map((amountGross, monthIndex) => ({
    key: `${company}${monthIndex}`,
    type: 'invoice',
    daysAgo: 116 - Math.floor(monthIndex * 30.5) - index * 2,
    owner: index % 2 === 0 ? 'employee' : 'receptionist',
    company,
    title,
    amountGross,
    isMonthly: true,
  })),
);

export const DOCUMENTS = [
  ...parseRows('invoice', INVOICE_ROWS, ['amountGross']),
  ...parseRows('contract', CONTRACT_ROWS, ['amountGross', 'description']),
  ...parseRows('incoming', INCOMING_ROWS, ['description']),
  ...parseRows('outgoing', OUTGOING_ROWS, ['description']),
  ...parseRows('internal', INTERNAL_ROWS, ['description']),
  ...MONTHLY_INVOICES,
];
