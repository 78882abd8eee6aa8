const DEFAULT_TEMPLATES = [
  {
    category: 'sales',
    name: { pl: 'Akceptacja oferty lub umowy', en: 'Offer or contract approval' },
    targetTypes: ['document', 'opportunity'],
    documentTypes: ['outgoing', 'contract'],
    steps: [
      {
        kind: 'approval',
        assigneeRole: 'approver',
        dueDays: 2,
        name: { pl: 'Sprawdź warunki', en: 'Check the terms' },
        instructions: {
          pl: 'Sprawdź ceny, rabaty, termin realizacji i warunki płatności. Jeśli coś wymaga zmiany, odrzuć i napisz, co poprawić.',
          en: 'Check the prices, discounts, delivery date and payment terms. If something needs changing, reject and say what to correct.',
        },
      },
      {
        kind: 'approval',
        assigneeRole: 'admin',
        dueDays: 2,
        name: { pl: 'Zatwierdź w imieniu firmy', en: 'Approve for the company' },
        instructions: {
          pl: 'Potwierdź, że firma może przyjąć te zobowiązania, a dokument można wysłać do klienta.',
          en: 'Confirm that the company can take on these commitments and that the document can go to the customer.',
        },
      },
    ],
  },
  {
    category: 'purchasing',
    name: { pl: 'Akceptacja faktury zakupowej', en: 'Purchase invoice approval' },
    targetTypes: ['document'],
    documentTypes: ['invoice'],
    steps: [
      {
        kind: 'approval',
        assigneeRole: 'approver',
        dueDays: 2,
        name: { pl: 'Zatwierdź koszt', en: 'Approve the cost' },
        instructions: {
          pl: 'Sprawdź, czy towar dotarł lub usługa została wykonana, a ilości i ceny zgadzają się z zamówieniem.',
          en: 'Check that the goods arrived or the service was delivered, and that the quantities and prices match the order.',
        },
      },
      {
        kind: 'approval',
        assigneeRole: 'admin',
        dueDays: 3,
        name: { pl: 'Zatwierdź do zapłaty', en: 'Approve for payment' },
        instructions: {
          pl: 'Sprawdź dane sprzedawcy, numer rachunku, kwotę i termin płatności.',
          en: 'Check the seller’s details, the bank account number, the amount and the due date.',
        },
      },
    ],
  },
  {
    category: 'customer_service',
    name: { pl: 'Reklamacja lub zgłoszenie klienta', en: 'Customer complaint or request' },
    targetTypes: ['document', 'none'],
    documentTypes: ['incoming'],
    steps: [
      {
        kind: 'task',
        assigneeRole: 'approver',
        dueDays: 3,
        name: { pl: 'Wyjaśnij sprawę', en: 'Look into the case' },
        instructions: {
          pl: 'Ustal, co się stało i czego oczekuje klient. Opisz w komentarzu proponowane rozwiązanie.',
          en: 'Find out what happened and what the customer expects. Describe the proposed solution in a comment.',
        },
      },
      {
        kind: 'approval',
        assigneeRole: 'admin',
        dueDays: 2,
        name: { pl: 'Zatwierdź rozwiązanie', en: 'Approve the solution' },
        instructions: {
          pl: 'Oceń proponowane rozwiązanie i jego koszt dla firmy.',
          en: 'Assess the proposed solution and its cost to the company.',
        },
      },
      {
        kind: 'task',
        assigneeRole: 'approver',
        dueDays: 2,
        name: { pl: 'Odpowiedz klientowi', en: 'Reply to the customer' },
        instructions: {
          pl: 'Przekaż klientowi decyzję i termin jej realizacji. Zapisz w komentarzu, kiedy i jak wysłano odpowiedź.',
          en: 'Tell the customer the decision and when it will be carried out. Note in a comment when and how the reply was sent.',
        },
      },
    ],
  },
  {
    category: 'controlling',
    name: { pl: 'Przegląd budżetu lub raportu', en: 'Budget or report review' },
    targetTypes: ['document', 'none'],
    documentTypes: ['internal'],
    steps: [
      {
        kind: 'task',
        assigneeRole: 'approver',
        dueDays: 3,
        name: { pl: 'Sprawdź liczby', en: 'Check the figures' },
        instructions: {
          pl: 'Porównaj kwoty z planem i poprzednim okresem. Wyjaśnij w komentarzu większe odchylenia.',
          en: 'Compare the amounts with the plan and the previous period. Explain larger differences in a comment.',
        },
      },
      {
        kind: 'approval',
        assigneeRole: 'admin',
        dueDays: 3,
        name: { pl: 'Zatwierdź wynik przeglądu', en: 'Approve the review' },
        instructions: {
          pl: 'Zapoznaj się z liczbami i wyjaśnieniami. Zatwierdź je albo odrzuć i napisz, czego brakuje.',
          en: 'Read the figures and the explanations. Approve them, or reject and say what is missing.',
        },
      },
    ],
  },
  {
    category: 'product_service',
    name: { pl: 'Nowy produkt lub usługa', en: 'New product or service' },
    targetTypes: ['document', 'none'],
    documentTypes: ['internal'],
    steps: [
      {
        kind: 'approval',
        assigneeRole: 'approver',
        dueDays: 5,
        name: { pl: 'Oceń propozycję', en: 'Assess the proposal' },
        instructions: {
          pl: 'Sprawdź, dla kogo jest ta oferta, ile kosztuje jej przygotowanie i czy cena daje odpowiednią marżę.',
          en: 'Check who it is for, what it costs to deliver and whether the price leaves enough margin.',
        },
      },
      {
        kind: 'approval',
        assigneeRole: 'admin',
        dueDays: 3,
        name: { pl: 'Zatwierdź cenę i termin', en: 'Approve the price and launch date' },
        instructions: {
          pl: 'Potwierdź cenę netto, stawkę VAT i datę rozpoczęcia sprzedaży.',
          en: 'Confirm the net price, the VAT rate and the date when sales begin.',
        },
      },
      {
        kind: 'task',
        assigneeRole: 'approver',
        dueDays: 3,
        name: { pl: 'Poinformuj zespół', en: 'Brief the team' },
        instructions: {
          pl: 'Przekaż osobom, które pracują z klientami, opis, cenę i datę rozpoczęcia sprzedaży.',
          en: 'Give the description, price and launch date to the people who work with customers.',
        },
      },
    ],
  },
];

/** The templates of a new organisation, as input for `createTemplate`. */
export function listDefaultTemplates(language) {
  return DEFAULT_TEMPLATES.map(template => ({
    ...template,
    name: template.name[language],
    steps: template.steps.map(step => ({
      ...step,
      name: step.name[language],
      instructions: step.instructions[language],
    })),
  }));
}
